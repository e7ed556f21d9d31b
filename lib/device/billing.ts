import * as Iap from 'expo-iap';
import { AppState } from 'react-native';

import { systemClock } from '@/lib/time/clock';
import { createStoreBilling } from '@/lib/unlock/storeBilling';
import type { Billing } from '@/lib/unlock/types';

export const billing: Billing = createStoreBilling(
  Iap,
  process.env.EXPO_PUBLIC_UNLOCK_PRODUCT_ID || 'full_version',
  {
    sleep: systemClock.sleep,
    onForeground: (listener) =>
      AppState.addEventListener('change', (state) => state === 'active' && listener()),
  },
);
