import { z } from 'zod';

import { RANGES } from '@/lib/discovery/types';
import { CATEGORIES } from '@/lib/places/types';

import { FINDINGS_MIGRATIONS } from '../migrations';
import { measuredPlaceSchema } from '../types';

const schema = z.object({
  rangeMiles: z.literal(RANGES),
  categories: z.array(z.enum(CATEGORIES)).min(1),
  routeIndex: z.int(),
  discoveries: z.array(measuredPlaceSchema.extend({ category: z.enum(CATEGORIES) })),
  found: z.int(),
  unsearched: z.array(z.tuple([z.number(), z.number()])),
});

export type StoredFindings = z.infer<typeof schema>;

export const FINDINGS_PART = { name: 'findings', schema, migrations: FINDINGS_MIGRATIONS };
