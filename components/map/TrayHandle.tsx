import { useBottomSheetGestureHandlers } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

const DRAG_THRESHOLD: [number, number] = [-8, 8];

/** Drags the sheet that it lies in. The sheet's own handle would keep it out of sight until that is measured. */
export function TrayHandle({ children }: { children: ReactNode }) {
  const { handlePanGestureHandler: sheet } = useBottomSheetGestureHandlers();
  const drag = Gesture.Pan()
    .shouldCancelWhenOutside(false)
    .activeOffsetY(DRAG_THRESHOLD)
    .onStart(sheet.handleOnStart)
    .onChange(sheet.handleOnChange)
    .onEnd(sheet.handleOnEnd)
    .onFinalize(sheet.handleOnFinalize);
  return (
    <GestureDetector gesture={drag}>
      <View collapsable={false}>{children}</View>
    </GestureDetector>
  );
}
