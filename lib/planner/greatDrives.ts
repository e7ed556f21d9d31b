import type { Spot } from '@/lib/places/types';

export const GREAT_DRIVES: { start: Spot; destination: Spot }[] = [
  {
    start: { label: 'Denver', lat: 39.739, lon: -104.985 },
    destination: { label: 'Moab', lat: 38.573, lon: -109.55 },
  },
];
