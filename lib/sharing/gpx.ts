import type { LatLon } from '@/lib/geo/point';

import { element, textElement } from './xml';

interface Described {
  name?: string;
  description?: string;
  /** "hiking", "Waterfall" */
  type?: string;
  /** For this app alone to read back, as JSON. Other apps pass over it. */
  appData?: object;
}

interface GpxPoint extends LatLon, Described {
  altM?: number | null;
  /** Milliseconds since 1970. */
  t?: number;
}

interface GpxTrack extends Described {
  name: string;
  segments: readonly (readonly GpxPoint[])[];
  waypoints?: readonly GpxPoint[];
  /** Who the data is owed to. */
  credit?: string;
}

export interface SharedFile {
  name: string;
  text: string;
  mimeType: string;
  /** Apple's name for the type. */
  uti: string;
}

const MAX_FILE_NAME = 60;
const ROOT_ATTRIBUTES = {
  version: '1.1',
  creator: 'Outdoor Route Discovery',
  xmlns: 'http://www.topografix.com/GPX/1/1',
  'xmlns:ord': 'urn:outdoor-route-discovery:gpx:1',
};

// GPX 1.1 fixes the order of the children, here and below.
const describe = ({ name, description, type, appData }: Described) => [
  textElement('name', name),
  textElement('desc', description),
  textElement('type', type),
  appData && element('extensions', {}, [textElement('ord:data', JSON.stringify(appData))]),
];

const pointElement = (tag: string, point: GpxPoint) =>
  element(tag, { lat: point.lat.toFixed(7), lon: point.lon.toFixed(7) }, [
    textElement('ele', point.altM?.toFixed(1)),
    textElement('time', point.t === undefined ? undefined : new Date(point.t).toISOString()),
    ...describe(point),
  ]);

/** One track and any waypoints, as GPX 1.1. */
export function writeGpx(track: GpxTrack): string {
  const segments = track.segments.map((points) =>
    element(
      'trkseg',
      {},
      points.map((point) => pointElement('trkpt', point)),
    ),
  );
  const { markup } = element('gpx', ROOT_ATTRIBUTES, [
    element('metadata', {}, [textElement('name', track.name), textElement('desc', track.credit)]),
    ...(track.waypoints ?? []).map((point) => pointElement('wpt', point)),
    element('trk', {}, [...describe(track), ...segments]),
  ]);
  return `<?xml version="1.0" encoding="UTF-8"?>\n${markup}`;
}

/** Named after the title's letters and digits alone, so that no title can make a path. */
export function gpxFile(title: string, text: string): SharedFile {
  const words = title.match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu) ?? ['track'];
  const name = `${[...words.join('-')].slice(0, MAX_FILE_NAME).join('')}.gpx`;
  return { name, text, mimeType: 'application/gpx+xml', uti: 'com.topografix.gpx' };
}
