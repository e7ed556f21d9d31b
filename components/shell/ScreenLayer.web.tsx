import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';

import { useTokens } from '@/components/ui';

/**
 * Under a card, the router takes the covered screen out of the layout. A list whose rows then measure
 * nothing draws them all, and a tray loses its height. So each screen keeps its size, and hides itself.
 */
export const PRESENTATION = 'transparentModal';

const FILL = { display: 'flex', flexDirection: 'column', flex: 1, minHeight: 0 } as const;

/** Hidden, it also takes no keyboard focus, which the router would leave to a tab that is out of sight. */
export function ScreenLayer({ children }: { children: ReactNode }) {
  const { colors } = useTokens();
  const contentVisibility = useIsFocused() ? 'visible' : 'hidden';
  return <div style={{ ...FILL, backgroundColor: colors.page, contentVisibility }}>{children}</div>;
}
