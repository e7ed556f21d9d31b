import { View } from 'react-native';
import type { Position } from '@/lib/geo/point';
import { Icon } from './Icon';
import { ListLine } from './ListLine';
import { RouteOutline } from './RouteOutline';
import { SwipeRow } from './SwipeRow';
import { themedStyles } from './theme';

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
  /** The swipe costs more to build than the rest of the row, so a new screen adds it a frame late. */
  isSwipeable: boolean;
}

export function HistoryRow({ name, facts, lines, onPress, onDelete, isSwipeable }: HistoryRowProps) {
  const styles = useStyles();
  const line = (
    <ListLine
      tile={
        <View style={styles.tile}>
          <RouteOutline lines={lines} width={TILE_SIZE} />
        </View>
      }
      title={name}
      detail={facts}
      accessibilityActions={SPOKEN_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) => nativeEvent.actionName === 'delete' && onDelete()}
      onPress={onPress}
      onLongPress={onDelete}
    >
      <Icon name="chevron-forward" size={18} />
    </ListLine>
  );
  if (!isSwipeable) return line;
  return (
    <SwipeRow actionLabel="Delete" itemName={name} onAction={onDelete}>
      {line}
    </SwipeRow>
  );
}

const useStyles = themedStyles(({ colors, radius }) => ({
  tile: { borderRadius: radius.button, backgroundColor: colors.clayWash },
}));
