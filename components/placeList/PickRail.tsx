import { useEffect, useRef, useState, type ReactNode } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { FlatList } from 'react-native-gesture-handler';

import {
  CategoryTile,
  Icon,
  Placeholder,
  SIDE_PANEL,
  themedStyles,
  Type,
  useAfterPaint,
  useHasSidePanel,
  useSingleTap,
} from '@/components/ui';
import type { PickedPlace } from '@/lib/discovery/types';

export const PICKS_TITLE = 'Worth the stop';

/** The tray's margin, the gap, and enough of the next card to show that there is one. */
const BESIDE_A_CARD = 64;
const WIDEST_CARD = 336;
const CARD_HEIGHT = 91;
/** Of the window, at the usual text size. */
const LEAST_HEIGHT = 620;
const FOLDED_TILES = 3;

interface PickRailProps {
  /** Each title stands over its first card. An empty group is left out. */
  groups: readonly { title: string; picks: readonly PickedPlace[] }[];
  /** Room is kept for the cards, which are not chosen yet. */
  isPending?: boolean;
  renderCard: (pick: PickedPlace) => ReactNode;
}

/**
 * Cards that scroll sideways. Where they would leave no room for a row beneath, they wait behind one line.
 * It brings the tray's side margins, so its list needs none.
 */
export function PickRail({ groups, isPending = false, renderCard }: PickRailProps) {
  const styles = useStyles();
  const { height, fontScale } = useWindowDimensions();
  const [isUnfolded, setIsUnfolded] = useState(false);
  const toggle = useSingleTap(() => setIsUnfolded(!isUnfolded));
  // The cards cost as much as the rows beneath them, which are drawn a frame before.
  const wasPending = useAfterPaint(isPending, true);
  const folds = height / fontScale < LEAST_HEIGHT;
  const first = isPending ? { title: PICKS_TITLE, picks: [] } : groups.find(({ picks }) => picks.length > 0);
  if (!first) return null;

  const cards =
    isPending || wasPending ? (
      <View style={[styles.column, styles.margins]}>
        <Title>{first.title}</Title>
        <Placeholder label="Choosing places" rows={1} height={CARD_HEIGHT * fontScale} />
      </View>
    ) : (
      <Cards groups={groups} renderCard={renderCard} />
    );
  if (!folds) return cards;
  return (
    <View style={styles.column}>
      <Pressable
        role="button"
        aria-expanded={isUnfolded}
        onPress={toggle}
        style={({ pressed }) => [styles.fold, pressed && styles.pressed]}
      >
        <Type variant="asideBold" color="clayInk" style={styles.foldTitle}>
          {isUnfolded ? 'Hide the picks' : first.title}
        </Type>
        {!isUnfolded &&
          first.picks
            .slice(0, FOLDED_TILES)
            .map(({ place }) => <CategoryTile key={place.id} category={place.category} size={22} />)}
        <Icon name={isUnfolded ? 'chevron-up' : 'chevron-down'} size={16} color="clayInk" />
      </Pressable>
      {isUnfolded && cards}
    </View>
  );
}

/** With no words it keeps its height, so that the cards stand level. */
const Title = ({ children }: { children?: string }) => (
  <Type
    variant="kicker"
    color="clayInk"
    numberOfLines={1}
    role={children ? 'heading' : undefined}
    aria-hidden={!children}
  >
    {children ?? '\u00a0'}
  </Type>
);

function Cards({ groups, renderCard }: PickRailProps) {
  const styles = useStyles();
  const hasSidePanel = useHasSidePanel();
  const window = useWindowDimensions();
  const width = Math.min(WIDEST_CARD, (hasSidePanel ? SIDE_PANEL.width : window.width) - BESIDE_A_CARD);
  const cards = groups.flatMap(({ title, picks }) =>
    picks.map((pick, index) => ({ pick, title: index === 0 ? title : undefined })),
  );
  const rail = useRef<FlatList<(typeof cards)[number]>>(null);
  const firstId = cards[0]?.pick.place.id;
  useEffect(() => {
    rail.current?.scrollToOffset({ offset: 0, animated: false });
  }, [firstId]);
  return (
    <FlatList
      ref={rail}
      horizontal
      windowSize={5}
      data={cards}
      initialNumToRender={2}
      maxToRenderPerBatch={2}
      keyExtractor={({ pick }) => pick.place.id}
      // A mouse has no other way along.
      showsHorizontalScrollIndicator={hasSidePanel}
      contentContainerStyle={styles.cards}
      renderItem={({ item: { pick, title } }) => (
        <View style={[styles.column, { width }]}>
          <Title>{title}</Title>
          {renderCard(pick)}
        </View>
      )}
    />
  );
}

const useStyles = themedStyles(({ colors, space, radius, size }) => ({
  margins: { paddingHorizontal: space.tray },
  fold: {
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    marginHorizontal: space.tray,
    paddingHorizontal: space.md,
    borderRadius: radius.button,
    backgroundColor: colors.inset,
  },
  foldTitle: { flex: 1 },
  pressed: { backgroundColor: colors.cardPressed },
  cards: { gap: space.sm, paddingHorizontal: space.tray },
  column: { gap: space.xs },
}));
