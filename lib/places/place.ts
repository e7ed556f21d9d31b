import type { Category, Place } from './types';

export const isOutdoors = <T extends Pick<Place, 'category'>>(
  place: T,
): place is T & { category: Category } => place.category !== null;
