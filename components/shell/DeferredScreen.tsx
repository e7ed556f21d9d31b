import type { ReactNode } from 'react';

import { AfterFirstPaint, LoadingPage } from '@/components/ui';

/** Shows loading blocks for one frame, so that a tap starts its transition before the screen is built. */
export function DeferredScreen({ children }: { children: ReactNode }) {
  return <AfterFirstPaint meanwhile={<LoadingPage />}>{children}</AfterFirstPaint>;
}
