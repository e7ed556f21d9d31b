import { z } from 'zod';

import { CATEGORIES } from './types';

/** What every stored place has, for the schemas that read one back. */
export const placeFields = {
  id: z.string(),
  name: z.string(),
  category: z.enum(CATEGORIES),
  lat: z.number(),
  lon: z.number(),
  tags: z.record(z.string(), z.string()),
  bounds: z.tuple([z.number(), z.number(), z.number(), z.number()]).optional(),
};
