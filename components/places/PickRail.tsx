import { useEffect, useRef, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { FlatList } from 'react-native-gesture-handler';

import { SIDE_PANEL, themedStyles, Type, useHasSidePanel } from '@/components/ui';
import type { PickedPlace } from '@/lib/discovery/types';

/** The tray's margin, the gap, and enough of the next card to show that there is one. */
const BESIDE_A_CARD = 64;
const WIDEST_CARD = 336;

interface PickRailProps {
  /** Each title stands over its first card. An empty group is left out. */
  groups: readonly { title: string; picks: readonly PickedPlace[] }[];
  renderCard: (pick: PickedPlace) => ReactNode;
}

/** Cards that scroll sideways. It brings the tray's side margins, so its list needs none. */
export function PickRail({ groups, renderCard }: PickRailProps) {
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
  if (cards.length === 0) return null;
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
          <Type
            variant="kicker"
            color="clayInk"
            numberOfLines={1}
            role={title ? 'heading' : undefined}
            aria-hidden={!title}
          >
            {title ?? '\u00a0'}
          </Type>
          {renderCard(pick)}
        </View>
      )}
    />
  );
}

const useStyles = themedStyles(({ space }) => ({
  cards: { gap: space.sm, paddingHorizontal: space.tray },
  column: { gap: space.xs },
}));
