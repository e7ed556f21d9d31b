import * as Iap from 'expo-iap';

import { createStoreBilling } from '@/lib/unlock/storeBilling';
import type { Billing } from '@/lib/unlock/types';

export const billing: Billing = createStoreBilling(
  Iap,
  process.env.EXPO_PUBLIC_UNLOCK_PRODUCT_ID || 'full_version',
);
