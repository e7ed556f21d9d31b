const light = {
  page: '#F7F8F6',
  card: '#FFFFFF',
  cardLifted: '#FFFFFF',
  inset: '#F0F2EF',
  cardPressed: '#E8EBE8',
  floating: '#FFFFFFF0',
  ink: '#111412',
  inkSoft: '#4F5752',
  /** Readable on `page` and `card` only. */
  inkFaint: '#69726C',
  rule: '#DEE2DF',
  ruleBold: '#C8CEC9',
  /** A fill, never text: text takes `clayInk`. */
  clay: '#AD5A33',
  clayPressed: '#984F2F',
  onClay: '#FFFFFF',
  clayInk: '#984F2F',
  clayWash: '#F5E9E2',
  cautionInk: '#785400',
  cautionWash: '#FFF4D6',
  cautionRule: '#D7A942',
  alarmInk: '#A4261C',
  alarmWash: '#FDE9E7',
  alarmRule: '#D97870',
  backdrop: '#11141275',
  placeholder: '#E5E8E5',
};

export type Colors = typeof light;
export type ColorName = keyof Colors;
export type Scheme = 'light' | 'dark';

const dark: Colors = {
  page: '#0C0E0D',
  card: '#141715',
  cardLifted: '#1B1F1C',
  inset: '#202521',
  cardPressed: '#292F2A',
  floating: '#141715F5',
  ink: '#F7F8F6',
  inkSoft: '#C4CAC5',
  inkFaint: '#A4ADA6',
  rule: '#343A35',
  ruleBold: '#4B534D',
  clay: '#AD5A33',
  clayPressed: '#984F2F',
  onClay: '#FFFFFF',
  clayInk: '#E4A17F',
  clayWash: '#382219',
  cautionInk: '#E7BD62',
  cautionWash: '#2E260F',
  cautionRule: '#806A2B',
  alarmInk: '#E49A94',
  alarmWash: '#351816',
  alarmRule: '#8E4B46',
  backdrop: '#000000A8',
  placeholder: '#252A26',
};

export const COLORS: Record<Scheme, Colors> = { light, dark };

/** Fills under a white icon, the same in both schemes. */
export const CATEGORY_COLORS = {
  waterfall: '#0369A1',
  trail: '#C2410C',
  park: '#15803D',
  scenic: '#7E22CE',
  lake: '#0F766E',
  beach: '#A16207',
  landmark: '#57534E',
} as const;
