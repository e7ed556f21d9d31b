import { memo } from 'react';
import { Pressable, View, type AccessibilityActionEvent } from 'react-native';
import Sortable from 'react-native-sortables';

import { Icon, SwipeRow, themedStyles, Type, useSingleTap } from '@/components/ui';
import { joinWithCommas } from '@/lib/format/text';
import type { Stop } from '@/lib/quest/types';

import { ROW_NAME, TimelineButton, TILE, TILE_INSET } from './Timeline';
import type { describeStop } from './wording';

const SPOKEN_ACTIONS = [
  { name: 'earlier', label: 'Move earlier' },
  { name: 'later', label: 'Move later' },
  { name: 'remove', label: 'Remove' },
];

export type StopAction = 'open' | 'navigate' | 'earlier' | 'later' | 'remove';

interface StopRowProps extends ReturnType<typeof describeStop> {
  stop: Stop;
  number: number;
  isNext: boolean;
  isReadOnly: boolean;
  hasGestures: boolean;
  isNavigating: boolean;
  onAction: (stop: Stop, action: StopAction) => void;
}

/** It takes words rather than legs, so that it is drawn again only when it reads differently. */
export const StopRow = memo(function StopRow(props: StopRowProps) {
  const { stop, number, detail, darkness, isNext, isReadOnly, hasGestures, isNavigating, onAction } = props;
  const styles = useStyles();
  const open = useSingleTap(() => onAction(stop, 'open'));
  const { place, outcome, note } = stop;
  const act = ({ nativeEvent }: AccessibilityActionEvent) =>
    onAction(stop, nativeEvent.actionName as StopAction);

  const grip = (
    <View testID={`Drag ${place.name}`} style={styles.grip}>
      <Icon name="reorder-two-outline" size={22} />
    </View>
  );
  const card = (
    <View style={[styles.card, isNext && styles.next]}>
      <Pressable
        role="button"
        aria-label={joinWithCommas(
          `Stop ${number}`,
          place.name,
          detail,
          darkness,
          note,
          isNext && 'next stop',
        )}
        accessibilityActions={isReadOnly ? [] : SPOKEN_ACTIONS}
        onAccessibilityAction={act}
        onPress={open}
        style={({ pressed }) => [styles.main, pressed && styles.pressed]}
      >
        <View style={[styles.tile, outcome === 'skipped' && styles.skippedTile]}>
          {outcome === 'visited' ? (
            <Icon name="checkmark" size={18} color="onClay" />
          ) : (
            <Type variant="asideBold" color={outcome ? 'inkSoft' : 'onClay'} maxFontSizeMultiplier={1.2}>
              {number}
            </Type>
          )}
        </View>
        <View style={styles.words}>
          <Type
            variant="trayHeadSmall"
            color={outcome === 'skipped' ? 'inkSoft' : 'ink'}
            numberOfLines={3}
            style={styles.name}
          >
            {place.name}
          </Type>
          <Type variant="caption" color="inkSoft">
            {detail}
          </Type>
          {darkness && (
            <View style={styles.remark}>
              <Icon name="moon-outline" size={12} color="cautionInk" />
              <Type variant="caption" color="cautionInk" style={styles.words}>
                {darkness}
              </Type>
            </View>
          )}
          {note ? (
            <View style={styles.remark}>
              <Icon name="create-outline" size={12} />
              <Type variant="caption" numberOfLines={isReadOnly ? undefined : 1} style={styles.words}>
                {note}
              </Type>
            </View>
          ) : null}
        </View>
      </Pressable>
      {!isReadOnly && (
        <>
          <TimelineButton
            icon="navigate-outline"
            label="Navigate"
            aria-label={`Navigate to ${place.name}`}
            busy={isNavigating}
            onPress={() => onAction(stop, 'navigate')}
          />
          {hasGestures ? <Sortable.Handle>{grip}</Sortable.Handle> : grip}
        </>
      )}
    </View>
  );
  if (isReadOnly || !hasGestures) return card;
  return (
    <SwipeRow actionLabel="Remove" itemName={place.name} onAction={() => onAction(stop, 'remove')}>
      {card}
    </SwipeRow>
  );
});

const useStyles = themedStyles(({ colors, space, radius, size, surface }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.button,
    ...surface.card,
  },
  next: { borderColor: colors.clayInk, backgroundColor: colors.clayWash },
  main: {
    flex: 1,
    minHeight: size.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: TILE_INSET,
    paddingLeft: TILE_INSET - 1,
    paddingVertical: space.xs,
  },
  pressed: { opacity: 0.6 },
  tile: {
    minWidth: TILE,
    minHeight: TILE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tile,
    backgroundColor: colors.clay,
  },
  skippedTile: { backgroundColor: colors.cardPressed },
  name: ROW_NAME,
  words: { flex: 1 },
  remark: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  grip: { width: size.target, height: size.button, alignItems: 'center', justifyContent: 'center' },
}));
