import type BottomSheet from '@gorhom/bottom-sheet';
import { useCallback, useRef, type RefObject } from 'react';
import { useAnimatedReaction, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/** Wider than the spring's overshoot, and above the tallest rest. */
const NEAR_THE_TOP = 40;
const AT_ONCE = { duration: 1 };

/**
 * On the web a covered screen has no height. Every rest is then at position 0, and the sheet takes it for the
 * lowest. This puts it back, whether or not it got there first. Returns the sheet's `onAnimate`.
 */
export function useKeptRest(
  sheetRef: RefObject<BottomSheet | null>,
  sheetTop: SharedValue<number>,
  restIndex: number,
) {
  const isLost = useRef(false);
  const recover = useCallback(() => {
    isLost.current = false;
    sheetRef.current?.snapToIndex(restIndex, AT_ONCE);
  }, [sheetRef, restIndex]);

  useAnimatedReaction(
    () => sheetTop.get() > NEAR_THE_TOP,
    (hasRoom, hadRoom) => {
      if (hasRoom && hadRoom === false) scheduleOnRN(recover);
    },
    [recover],
  );

  return useCallback(
    (_fromIndex: number, _toIndex: number, _fromPosition: number, toPosition: number) => {
      if (toPosition === 0) isLost.current = true;
      else if (isLost.current) recover();
    },
    [recover],
  );
}
