import { useId } from 'react';
import type { GestureResponderEvent } from 'react-native';
import { createTapGuard } from './tapGuard';
import { useStableCallback } from './useStableCallback';

/** One for the whole app: the second tap often lands on another control, which the first has put there. */
const isRepeat = createTapGuard();

/** Wraps a Pressable's `onPress`, so that a double tap acts once. A new handler does not draw the control again. */
export function useSingleTap(onPress: ((event: GestureResponderEvent) => void) | null | undefined) {
  const control = useId();
  return useStableCallback((event: GestureResponderEvent) => {
    const { pageX: x, pageY: y, timestamp } = event?.nativeEvent ?? {};
    // A keyboard or a screen reader presses at no position.
    const isFinger = Boolean(x || y);
    // The event's own time, because the work of the first tap can hold up the second.
    if (isFinger && isRepeat({ control, x, y, at: timestamp ?? event.timeStamp })) return;
    onPress?.(event);
  });
}
