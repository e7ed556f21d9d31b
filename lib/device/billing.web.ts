import { z } from 'zod';

import { createLocalBilling } from '@/lib/unlock/localBilling';
import type { Billing } from '@/lib/unlock/types';

const outcomesSchema = z.object({
  buy: z.enum(['purchased', 'pending', 'cancelled', 'failed']).optional().catch(undefined),
  restore: z.enum(['found', 'none', 'unreachable']).optional().catch(undefined),
});

export const billing: Billing = createLocalBilling(() =>
  outcomesSchema.parse({
    buy: sessionStorage.getItem('testPurchase.buy'),
    restore: sessionStorage.getItem('testPurchase.restore'),
  }),
);
