import { useRef, useState, type ReactNode } from 'react';
import { Pressable } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { ClickShield } from './ClickShield';
import { Icon } from './Icon';
import { themedStyles } from './theme';
import { Type } from './Type';
import { useSingleTap } from './useSingleTap';

interface SwipeRowProps {
  /** "Remove" or "Delete". */
  actionLabel: string;
  /** Read aloud after the action: "Remove Hanging Lake". */
  itemName?: string;
  onAction: () => void;
  /** Needs an opaque background, and should offer the same action to screen readers. */
  children: ReactNode;
}

export function SwipeRow({ actionLabel, itemName, onAction, children }: SwipeRowProps) {
  const styles = useStyles();
  const row = useRef<SwipeableMethods>(null);
  const [isSwiped, setIsSwiped] = useState(false);
  const act = useSingleTap(() => {
    row.current?.close();
    onAction();
  });
  const renderAction = () => (
    <Pressable
      role="button"
      aria-label={itemName ? `${actionLabel} ${itemName}` : actionLabel}
      onPress={act}
      style={({ pressed }) => [styles.action, pressed && styles.pressed]}
    >
      <Icon name="trash-outline" color="alarmInk" />
      <Type variant="asideBold" color="alarmInk">
        {actionLabel}
      </Type>
    </Pressable>
  );
  return (
    <Swipeable
      ref={row}
      overshootRight={false}
      renderRightActions={renderAction}
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableClose={() => setIsSwiped(false)}
    >
      <ClickShield isOn={isSwiped}>{children}</ClickShield>
    </Swipeable>
  );
}

const useStyles = themedStyles(({ colors, space, radius }) => ({
  action: {
    minWidth: 88,
    paddingHorizontal: space.sm,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xxs,
    marginLeft: space.sm,
    borderRadius: radius.button,
    backgroundColor: colors.alarmWash,
  },
  pressed: { opacity: 0.7 },
}));
