import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { Tags } from '@/lib/places/types';

import type { OsmElement } from './overpassStandIn';

/** Rapids, woods and lava fields fit none of the app's categories. */
const TAGS_BY_CLASS: Record<string, Tags> = {
  Falls: { waterway: 'waterfall' },
  Arch: { natural: 'arch' },
  Beach: { natural: 'beach' },
  Lake: { natural: 'water', water: 'lake' },
  Reservoir: { natural: 'water', water: 'reservoir' },
  Summit: { natural: 'peak' },
  Spring: { natural: 'spring' },
  Cape: { natural: 'cape' },
  Gap: { mountain_pass: 'yes' },
  Cliff: { natural: 'cliff' },
  Pillar: { natural: 'rock' },
  Glacier: { natural: 'glacier' },
  Crater: { natural: 'crater' },
};

export type GnisNode = Extract<OsmElement, { type: 'node' }>;

/** The US Geological Survey's named places as OSM nodes. The true state is in the `gnis:state` tag. */
export function readGnis(dataDirectory: string): GnisNode[] {
  const rows = readFileSync(join(dataDirectory, 'places', 'gnis-outdoor.tsv'), 'utf8')
    .split('\n')
    .slice(1);
  return rows.flatMap((row): GnisNode[] => {
    const [id, name = '', featureClass = '', state = '', , lat, lon] = row.split('\t');
    const kind = TAGS_BY_CLASS[featureClass];
    if (!kind || name.includes('(historical)')) return [];
    return [
      {
        type: 'node',
        id: Number(id),
        lat: Number(lat),
        lon: Number(lon),
        tags: { ...kind, name, 'gnis:state': state },
      },
    ];
  });
}
