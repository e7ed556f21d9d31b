import type { ReactNode } from 'react';

export const PRESENTATION: 'card' | 'transparentModal' = 'card';

export const StackLayer = ({ children }: { children: ReactNode }) => children;
