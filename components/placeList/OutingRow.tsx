import { useState, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { CategoryTile, themedStyles, Type, useIsCramped, useSingleTap, useUnits } from '@/components/ui';
import type { Discovery } from '@/lib/discovery/types';
import { joinFacts } from '@/lib/format/text';
import { CATEGORY_LABELS } from '@/lib/places/categories';

import { TierMark } from './TierMark';
import { decidingFact, describeTravel, TIER_WORDS, type Travel } from './wording';

interface OutingRowProps {
  place: Discovery;
  travel: Travel;
  /** The last line: "1.2 mi off route · mile 174 along route", "6.8 mi NE". */
  where: string;
  /** On the road: "in 12 mi". It takes the state's room. */
  ahead?: string;
  /** False where the whole list lies in one state. */
  namesState?: boolean;
  selected?: boolean;
  onPress: () => void;
  /** One or two compact buttons at the right. */
  action?: ReactNode;
  /** A line of its own beneath the words. */
  footer?: ReactNode;
}

/** A found place. It brings the tray's side margins, so its list needs none. */
export function OutingRow({
  place,
  travel,
  where,
  ahead,
  namesState = true,
  selected,
  onPress,
  action,
  footer,
}: OutingRowProps) {
  const styles = useStyles();
  const isCramped = useIsCramped();
  const [isPressed, setIsPressed] = useState(false);
  const press = useSingleTap(onPress);
  const { name, category, state, guide } = place;
  const [time, fact] = [joinFacts(ahead, describeTravel(place, travel)), decidingFact(place, useUnits())];
  const tier = guide && guide.tier > 1 && TIER_WORDS[guide.tier];
  const sentence = [name, CATEGORY_LABELS[category].one, tier, time, fact, where, state];
  return (
    <View
      style={[
        styles.row,
        isCramped && styles.tightRow,
        selected && styles.selected,
        isPressed && styles.pressed,
      ]}
    >
      <View style={styles.line}>
        <Pressable
          role="button"
          aria-label={[...new Set(sentence.filter(Boolean))].join(', ')}
          onPress={press}
          onPressIn={() => setIsPressed(true)}
          onPressOut={() => setIsPressed(false)}
          style={[styles.main, isCramped && styles.tightMain]}
        >
          <CategoryTile category={category} size={isCramped ? 28 : 36} />
          <View style={styles.words}>
            <Type variant="rowHead" numberOfLines={isCramped ? 4 : 2}>
              {name}
              {tier && '\u00a0'}
              <TierMark tier={guide?.tier} />
            </Type>
            <Type variant="caption" color="inkSoft">
              {time !== '' && (
                <Type variant="caption" style={styles.time}>
                  {time}
                </Type>
              )}
              {joinFacts(time, fact, namesState && !ahead && state?.replace(/ /g, '\u00a0')).slice(
                time.length,
              )}
            </Type>
            <Type variant="caption" color="inkSoft">
              {where}
            </Type>
          </View>
        </Pressable>
        {action}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors, space }) => ({
  row: { paddingLeft: space.tray, paddingRight: space.md },
  tightRow: { paddingRight: space.xs },
  tightMain: { gap: space.sm },
  selected: { backgroundColor: colors.clayWash },
  pressed: { backgroundColor: colors.cardPressed },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.xs,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
  footer: { width: '100%' },
  main: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: 5 },
  words: { flex: 1 },
  time: { fontWeight: '700' },
}));
