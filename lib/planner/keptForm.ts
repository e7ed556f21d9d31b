import { z } from 'zod';
import { shallow } from 'zustand/vanilla/shallow';

import { RANGES } from '@/lib/discovery/types';
import { spotSchema } from '@/lib/places/placeSchema';
import { CATEGORIES, type Spot } from '@/lib/places/types';
import { CURRENT_LOCATION } from '@/lib/position/currentLocation';
import type { RecordKey } from '@/lib/storage/recordKey';
import { succeeds, type Records } from '@/lib/storage/records';
import type { Clock } from '@/lib/time/clock';

import type { createPlanner } from './planner';
import { requestOf, type PlannerState } from './plannerState';

/** After this long, the Planner asks "Where to?" again. */
const KEPT_MS = 24 * 3_600_000;

const pickedSchema = spotSchema.extend({ region: z.string().optional() });
const formSchema = z.object({
  start: pickedSchema.nullable(),
  vias: z.array(pickedSchema),
  destination: pickedSchema.nullable(),
  isRoundTrip: z.boolean(),
  viasHome: z.array(pickedSchema),
  startDate: z.iso.date().nullable(),
  categories: z.array(z.enum(CATEGORIES)).min(1).readonly(),
  rangeMiles: z.literal(RANGES),
});
type KeptForm = z.infer<typeof formSchema>;

const FORM_KEY: RecordKey<{ form: KeptForm; changedAt: number } | null> = {
  name: 'plannerForm',
  schema: z.object({ form: formSchema, changedAt: z.number() }).nullable(),
};

const unlessHere = <T extends Spot>(end: T | null) => (end?.label === CURRENT_LOCATION ? null : end);

/** The phone's position would be stale. A trip that carries stops would come back without them. */
function formOf(state: PlannerState): KeptForm | null {
  const { start, destination, categories, rangeMiles, stops } = state;
  if (stops.length > 0) return null;
  return {
    ...requestOf(state),
    start: unlessHere(start),
    destination: unlessHere(destination),
    categories,
    rangeMiles,
  };
}

interface Dependencies {
  planner: ReturnType<typeof createPlanner>;
  records: Records;
  clock: Clock;
}

/** Keeps a half-planned trip through a restart. Its storage failures neither stop the launch nor raise a warning. */
export function keepForm({ planner, records, clock }: Dependencies) {
  return {
    async load() {
      const kept = await records.read(FORM_KEY).catch(() => null);
      if (kept && clock.now() - kept.changedAt < KEPT_MS) planner.restore(kept.form);
      planner.store.subscribe((state, previous) => {
        const form = formOf(state);
        if (shallow(form, formOf(previous))) return;
        void succeeds(records.tryWrite(FORM_KEY, form && { form, changedAt: clock.now() }));
      });
    },
  };
}
