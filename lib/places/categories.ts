import type { Category } from './types';

export const CATEGORY_LABELS: Record<Category, { one: string; many: string }> = {
  waterfall: { one: 'Waterfall', many: 'Waterfalls' },
  trail: { one: 'Trail', many: 'Trails' },
  park: { one: 'Park', many: 'Parks' },
  scenic: { one: 'Scenic spot', many: 'Scenic spots' },
  lake: { one: 'Lake', many: 'Lakes' },
  beach: { one: 'Beach', many: 'Beaches' },
  landmark: { one: 'Landmark', many: 'Landmarks' },
};
