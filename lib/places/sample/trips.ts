import type { Spot } from '../types';
import type roads from './roads.json';

interface SampleRoute {
  /** Joined end to end. */
  stretches: (keyof typeof roads)[];
  roads: string[];
  minutes: number;
}

export interface SampleTrip {
  start: Spot;
  destination: Spot;
  /** Fastest first. */
  routes: SampleRoute[];
}

const PORTLAND: Spot = { label: 'Portland', lat: 45.5231, lon: -122.6765 };

export const SAMPLE_TRIPS: SampleTrip[] = [
  {
    start: PORTLAND,
    destination: { label: 'Boise', lat: 43.615, lon: -116.2023 },
    routes: [
      { stretches: ['gorge', 'treasureValley'], roads: ['I 84'], minutes: 400 },
      {
        stretches: ['mountHood', 'johnDay', 'vale', 'treasureValley'],
        roads: ['US 26', 'I 84'],
        minutes: 495,
      },
      {
        stretches: ['mountHood', 'highDesert', 'vale', 'treasureValley'],
        roads: ['US 26', 'US 97', 'US 20'],
        minutes: 510,
      },
    ],
  },
  {
    start: PORTLAND,
    destination: { label: 'Cannon Beach', lat: 45.8918, lon: -123.9615 },
    routes: [
      { stretches: ['sunset', 'cannonBeach'], roads: ['US 26', 'US 101'], minutes: 92 },
      { stretches: ['lowerColumbia', 'cannonBeach'], roads: ['US 30', 'US 101'], minutes: 155 },
    ],
  },
];
