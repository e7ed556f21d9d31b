import { Pressable, View, type AccessibilityActionEvent } from 'react-native';
import Sortable from 'react-native-sortables';
import { ActionButton, Icon, themedStyles, SwipeRow, Type, useUnits } from '@/components/ui';
import { formatDetour, formatMarker, formatOffRoute } from '@/lib/format/route';
import { joinFacts } from '@/lib/format/text';
import type { Stop } from '@/lib/quest/types';

const SPOKEN_ACTIONS = [
  { name: 'earlier', label: 'Move earlier' },
  { name: 'later', label: 'Move later' },
  { name: 'remove', label: 'Remove' },
];

interface StopLineProps {
  stop: Stop;
  number: number;
  isNext: boolean;
  isReadOnly: boolean;
  routeDistanceM: number;
  onOpen: () => void;
  onNavigate: () => void;
  onToggleVisited: () => void;
  onMove: (by: 1 | -1) => void;
  onRemove: () => void;
}

export function StopLine({ stop, number, isNext, isReadOnly, routeDistanceM, ...on }: StopLineProps) {
  const styles = useStyles();
  const units = useUnits();
  const { place, detour } = stop;
  const visited = stop.outcome === 'visited';
  const unvisitedLabel = isReadOnly ? 'Not visited' : 'Mark visited';
  const position = joinFacts(
    formatMarker(place.alongRouteM, routeDistanceM, units),
    formatOffRoute(place.offRouteM, units),
  );
  const act = ({ nativeEvent: { actionName } }: AccessibilityActionEvent) =>
    actionName === 'remove' ? on.onRemove() : on.onMove(actionName === 'earlier' ? -1 : 1);

  const card = (
    <View style={[styles.card, isNext && styles.next]}>
      <View style={styles.row}>
        <Pressable
          role="button"
          aria-label={`Stop ${number}, ${place.name}, ${position}${isNext ? ', next stop' : ''}`}
          accessibilityActions={isReadOnly ? [] : SPOKEN_ACTIONS}
          onAccessibilityAction={act}
          onPress={on.onOpen}
          style={({ pressed }) => [styles.main, pressed && styles.pressed]}
        >
          <View style={[styles.tile, visited && styles.visitedTile]}>
            <Type variant="asideBold" color={visited ? 'inkSoft' : 'onClay'} maxFontSizeMultiplier={1.2}>
              {number}
            </Type>
          </View>
          <View style={styles.fill}>
            {isNext && (
              <Type variant="tag" color="clayInk">
                Next stop
              </Type>
            )}
            <Type variant="rowHead" color={visited ? 'inkSoft' : 'ink'}>
              {place.name}
            </Type>
            <Type variant="caption" color="inkSoft">
              {detour ? `${position}\n${formatDetour(detour, units)}` : position}
            </Type>
          </View>
        </Pressable>
        {!isReadOnly && (
          <Sortable.Handle>
            <View testID={`Drag ${place.name}`} style={styles.grip}>
              <Icon name="reorder-three-outline" size={24} />
            </View>
          </Sortable.Handle>
        )}
      </View>
      <View style={[styles.row, styles.buttons]}>
        <Pressable
          role="checkbox"
          aria-checked={visited}
          aria-label={`Visited ${place.name}`}
          disabled={isReadOnly}
          onPress={on.onToggleVisited}
          style={({ pressed }) => [styles.visited, pressed && styles.pressed]}
        >
          <Icon
            name={visited ? 'checkmark-circle' : 'ellipse-outline'}
            size={28}
            color={visited ? 'clayInk' : 'inkSoft'}
          />
          <Type variant="aside" color={visited ? 'clayInk' : 'inkSoft'}>
            {visited ? 'Visited' : unvisitedLabel}
          </Type>
        </Pressable>
        <ActionButton
          kind="outlined"
          size="small"
          icon="navigate-outline"
          label="Navigate"
          aria-label={`Navigate to ${place.name}`}
          onPress={on.onNavigate}
        />
      </View>
    </View>
  );
  if (isReadOnly) return card;
  return (
    <SwipeRow actionLabel="Remove" itemName={place.name} onAction={on.onRemove}>
      {card}
    </SwipeRow>
  );
}

const useStyles = themedStyles(({ colors, space, radius, size }) => ({
  card: { borderRadius: radius.card, borderWidth: 1, borderColor: colors.rule, backgroundColor: colors.card },
  next: { borderColor: colors.clayInk, backgroundColor: colors.clayWash },
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    paddingBottom: space.xs,
  },
  pressed: { opacity: 0.6 },
  tile: {
    minWidth: 28,
    minHeight: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tile,
    backgroundColor: colors.clay,
  },
  visitedTile: { backgroundColor: colors.cardPressed },
  grip: { width: size.button, height: size.mainButton, alignItems: 'center', justifyContent: 'center' },
  buttons: {
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: space.sm,
    paddingHorizontal: space.md,
    paddingBottom: space.md,
  },
  visited: { flexGrow: 1, minHeight: size.target, flexDirection: 'row', alignItems: 'center', gap: space.md },
}));
