import { createContext, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

/** How far the text in fixed bars grows. Beyond it they would leave no room for what scrolls. */
export const BAR_TEXT_SCALE = 1.3;
const CRAMPED_WIDTH = 340;

export const IsInBar = createContext(false);

/** Wraps the contents of a bar or a header that does not scroll. */
export const BarText = ({ children }: { children: ReactNode }) => <IsInBar value>{children}</IsInBar>;

/** True on a narrow phone or with large text, where a row has room for few words. */
export function useIsCramped(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < CRAMPED_WIDTH;
}
