import type { Spot } from '@/lib/places/types';

export const GREAT_DRIVES: { name: string; start: Spot; destination: Spot }[] = [
  {
    name: 'Rockies to Red Rock',
    start: { label: 'Denver', lat: 39.739, lon: -104.985 },
    destination: { label: 'Moab', lat: 38.573, lon: -109.55 },
  },
];
