import type { Category } from '../types';

const kind = (category: Category, label: string) => ({ category, label });

/** The kinds that a line of the guide may name. */
export const GUIDE_KINDS = {
  waterfall: kind('waterfall', 'Waterfall'),
  trail: kind('trail', 'Trail'),
  'national-park': kind('park', 'National park'),
  'national-monument': kind('park', 'National monument'),
  'state-park': kind('park', 'State park'),
  park: kind('park', 'Park'),
  forest: kind('park', 'Forest'),
  refuge: kind('park', 'Wildlife refuge'),
  preserve: kind('park', 'Nature preserve'),
  'recreation-area': kind('park', 'Recreation area'),
  viewpoint: kind('scenic', 'Viewpoint'),
  pass: kind('scenic', 'Mountain pass'),
  lookout: kind('scenic', 'Lookout tower'),
  lighthouse: kind('scenic', 'Lighthouse'),
  'scenic-area': kind('scenic', 'Scenic area'),
  lake: kind('lake', 'Lake'),
  reservoir: kind('lake', 'Reservoir'),
  beach: kind('beach', 'Beach'),
  summit: kind('landmark', 'Summit'),
  arch: kind('landmark', 'Natural arch'),
  canyon: kind('landmark', 'Canyon'),
  gorge: kind('landmark', 'Gorge'),
  cave: kind('landmark', 'Cave'),
  rock: kind('landmark', 'Rock formation'),
  cliff: kind('landmark', 'Cliff'),
  dunes: kind('landmark', 'Dunes'),
  geyser: kind('landmark', 'Geyser'),
  'hot-spring': kind('landmark', 'Hot spring'),
  spring: kind('landmark', 'Spring'),
  volcano: kind('landmark', 'Volcano'),
  crater: kind('landmark', 'Crater'),
  glacier: kind('landmark', 'Glacier'),
  grove: kind('landmark', 'Old trees'),
  landmark: kind('landmark', 'Landmark'),
};

export type GuideKind = keyof typeof GUIDE_KINDS;
