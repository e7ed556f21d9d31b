import { STATE_NAMES } from '@/lib/geo/stateNames';

import type { AccessPoint, Effort, GuideFacts, OutdoorPlace, Tier } from '../types';
import { GUIDE_KINDS, type GuideKind } from './guideKinds';

export interface GuidePlace extends OutdoorPlace {
  state: string | null;
  guide: GuideFacts;
}

/** The cells of a compiled row. The position leads, so that a row can be passed over unread. */
export const ROW_CELLS = [
  'lat',
  'lon',
  'name',
  'id',
  'kind',
  'tier',
  'effort',
  'isApproximate',
  'line',
  'figureM',
  'driveTo',
  'driveLat',
  'driveLon',
] as const;

function accessKindOf(name: string): AccessPoint['kind'] {
  if (/trail|\bth\b/i.test(name)) return 'trailhead';
  if (/visitor|cent(er|re)|ranger|headquarters/i.test(name)) return 'visitor-centre';
  return /entrance/i.test(name) ? 'entrance' : 'parking';
}

export function readGuideRow(row: string): GuidePlace {
  const cells = row.split('|');
  const [lat, lon, name = '', id = '', kind, tier, effort, isApproximate, line, figureM, driveTo] = cells;
  const { category, label } = GUIDE_KINDS[kind as GuideKind];
  const guide: GuideFacts = { tier: Number(tier) as Tier, effort: effort as Effort };
  if (isApproximate) guide.isApproximate = true;
  if (line) guide.line = line;
  if (figureM) guide.figureM = Number(figureM);
  if (driveTo) {
    const point = { lat: Number(cells.at(-2)), lon: Number(cells.at(-1)) };
    guide.driveTo = { ...point, name: driveTo, kind: accessKindOf(driveTo) };
  }
  return {
    id: `guide/${id}`,
    name,
    kind: label,
    category,
    source: 'guide',
    lat: Number(lat),
    lon: Number(lon),
    state: STATE_NAMES[id.slice(0, 2).toUpperCase()] ?? null,
    tags: {},
    guide,
  };
}
