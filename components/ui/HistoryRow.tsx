import { Pressable, StyleSheet, View } from 'react-native';
import type { Position } from '@/lib/geo/point';
import { Icon } from './Icon';
import { RouteOutline } from './RouteOutline';
import { SwipeRow } from './SwipeRow';
import { makeStyles } from './theme';
import { Type } from './Type';

const TILE_SIZE = 58;
const SPOKEN_ACTIONS = [{ name: 'delete', label: 'Delete' }];

interface HistoryRowProps {
  name: string;
  /** One line: "Jan 6, 2027 · 3 stops · 231 mi". */
  facts: string;
  lines: readonly (readonly Position[])[];
  onPress: () => void;
  /** Reached by a swipe, a long press or a screen reader's action. The caller confirms. */
  onDelete: () => void;
}

export function HistoryRow({ name, facts, lines, onPress, onDelete }: HistoryRowProps) {
  const styles = useStyles();
  return (
    <SwipeRow actionLabel="Delete" itemName={name} onAction={onDelete}>
      <Pressable
        role="button"
        aria-label={`${name}, ${facts}`}
        accessibilityActions={SPOKEN_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) => nativeEvent.actionName === 'delete' && onDelete()}
        onPress={onPress}
        onLongPress={onDelete}
        style={({ pressed }) => [styles.row, pressed && styles.pressed]}
      >
        <View style={styles.tile}>
          <RouteOutline lines={lines} width={TILE_SIZE} />
        </View>
        <View style={styles.words}>
          <Type variant="rowHead" numberOfLines={2}>
            {name}
          </Type>
          <Type variant="aside" color="inkSoft">
            {facts}
          </Type>
        </View>
        <Icon name="chevron-forward" size={18} />
      </Pressable>
    </SwipeRow>
  );
}

const useStyles = makeStyles(({ colors, space, radius }) => ({
  row: {
    minHeight: 78,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.sm,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.rule,
    backgroundColor: colors.page,
  },
  pressed: { backgroundColor: colors.cardPressed },
  tile: { borderRadius: radius.button, backgroundColor: colors.clayWash },
  words: { flex: 1, gap: space.xxs },
}));
