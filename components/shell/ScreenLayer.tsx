import type { ReactNode } from 'react';

export const PRESENTATION: 'card' | 'transparentModal' = 'card';

export const ScreenLayer = ({ children }: { children: ReactNode }) => children;
