import type { ReactNode } from 'react';

export interface ClickShieldProps {
  isOn: boolean;
  children: ReactNode;
}

/** On a phone, a swipe cancels the touch that began it, so there is no click to stop. */
export const ClickShield = ({ children }: ClickShieldProps) => children;
