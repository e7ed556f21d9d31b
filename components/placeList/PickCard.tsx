import { useState, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { CategoryTile, themedStyles, Type, useIsCramped, useSingleTap } from '@/components/ui';
import type { PickedPlace } from '@/lib/discovery/types';
import { joinFacts, joinWithCommas } from '@/lib/format/text';
import { CATEGORY_LABELS } from '@/lib/places/categories';

import { TierMark } from './TierMark';
import { describeTravel, TIER_WORDS, type Travel } from './wording';

interface PickCardProps extends PickedPlace {
  travel: Travel;
  /** A few words: "mile 174", "6.8 mi NE". */
  where: string;
  onPress: () => void;
  /** One compact button at the right. */
  action?: ReactNode;
}

/** A recommended place with its reason, for `PickRail`. */
export function PickCard({ place, reason, travel, where, onPress, action }: PickCardProps) {
  const styles = useStyles();
  const isCramped = useIsCramped();
  const [isPressed, setIsPressed] = useState(false);
  const press = useSingleTap(onPress);
  const { name, category, guide } = place;
  const time = describeTravel(place, travel);
  const tier = guide && guide.tier > 1 ? TIER_WORDS[guide.tier] : undefined;
  const sentence = [name, CATEGORY_LABELS[category].one, tier, reason, time, where];
  return (
    <View style={[styles.card, isPressed && styles.pressed]}>
      <Pressable
        role="button"
        aria-label={`Recommended: ${joinWithCommas(...sentence)}`}
        onPress={press}
        onPressIn={() => setIsPressed(true)}
        onPressOut={() => setIsPressed(false)}
        style={styles.main}
      >
        <View style={[styles.title, action ? styles.overAction : null]}>
          <CategoryTile category={category} size={22} />
          <Type variant="trayHeadSmall" numberOfLines={isCramped ? 2 : 1} style={styles.name}>
            {name}
          </Type>
        </View>
        <Type variant="caption" style={styles.reason}>
          {reason}
        </Type>
        <View style={styles.title}>
          <TierMark tier={guide?.tier} />
          <Type variant="caption" color="inkSoft" style={styles.name}>
            {joinFacts(time, where)}
          </Type>
        </View>
      </Pressable>
      <View style={styles.action}>{action}</View>
    </View>
  );
}

const useStyles = themedStyles(({ colors, space, radius }) => ({
  card: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'flex-end',
    paddingRight: space.xs,
    borderRadius: radius.card,
    backgroundColor: colors.inset,
  },
  pressed: { backgroundColor: colors.cardPressed },
  main: { flex: 1, alignSelf: 'stretch', paddingLeft: space.md, paddingVertical: space.sm },
  title: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  // The button stands low, which leaves the card's whole width to the name.
  overAction: { marginRight: -40 },
  action: { paddingTop: space.xxl, paddingBottom: space.xs },
  name: { flexShrink: 1 },
  // Two lines, so that the rail keeps its height from card to card.
  reason: { flexGrow: 1, minHeight: 34 },
}));
