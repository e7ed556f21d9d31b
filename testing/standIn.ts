import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

import { distanceM, toLatLon, type LatLon, type Position } from '@/lib/geo/point';
import { encodePath } from '@/lib/geo/polyline';
import type { Servers, Tags } from '@/lib/places/types';

import { answerOverpass, lengthOf, type OsmElement } from './overpassStandIn';

export { osmNode, osmWay } from './overpassStandIn';

interface StandInRequest {
  service: 'osrm' | 'overpass' | 'nominatim';
  url: string;
  /** The Overpass query or the search text. */
  query: string;
  userAgent: string | undefined;
  at: number;
  /** The ids of the tagged elements sent back, such as `node/1`. */
  sent: string[];
  /** Resolves once the reply is sent or the client has hung up. */
  closed: Promise<unknown>;
}

/** A reply in place of the right one, a cut connection, no answer, or an oversized reply that never ends. */
export type Fault = { status: number; body: string } | 'drop' | 'hang' | 'flood';

export const FAULTS = {
  rateLimited: { status: 429, body: '<html>rate_limited</html>' },
  tooBusy: { status: 504, body: '<html>The server is probably too busy</html>' },
  html: { status: 200, body: '<html>runtime error</html>' },
  duplicate: { status: 200, body: '<html>duplicate_query</html>' },
  cutOff: { status: 200, body: '{"elements":[{"type":"no' },
  timedOut: {
    status: 200,
    body: '{"elements":[],"remark":"runtime error: Query timed out after 15 seconds."}',
  },
} satisfies Record<string, Fault>;

interface StandInHit extends LatLon {
  name: string;
  /** As Nominatim words it; `city` unless given. */
  kind?: string;
  state?: string | null;
  tags?: Tags;
}

export interface StandInOptions {
  elements: readonly OsmElement[];
  /** Without these, the one route is straight lines through the points asked for. Empty means no route. */
  routes?: Position[][];
  /** Found when the name holds the search text, up to its first comma. */
  searchResults?: readonly StandInHit[];
  stateAt?: (point: LatLon) => string | null;
  /** `index` counts the earlier requests to the same service. */
  fault?: (
    request: StandInRequest,
    index: number,
  ) => Fault | null | undefined | Promise<Fault | null | undefined>;
}

export interface StandIn {
  servers: Servers;
  requests: StandInRequest[];
  close(): Promise<void>;
}

const METRES_PER_SECOND = 25;
const FLOOD_BYTES = 30_000_000;
const HEADERS = {
  'Access-Control-Allow-Origin': '*',
  'Access-Control-Allow-Headers': '*',
  Connection: 'close',
};
const json = (value: unknown, status = 200) => ({ status, body: JSON.stringify(value) });

function answerRoutes({ pathname }: URL, given?: Position[][]) {
  const asked = [...pathname.matchAll(/(-?[\d.]+),(-?[\d.]+)/g)].map(([, lon, lat]): Position => [
    Number(lon),
    Number(lat),
  ]);
  const paths = (given ?? [asked]).slice(0, asked.length > 2 ? 1 : undefined);
  const [best] = paths;
  if (!best) return json({ code: 'NoRoute' }, 400);

  const routes = paths.map((path, index) => {
    const distance = lengthOf(path.map(toLatLon));
    const legs = [{ steps: [{ name: `Route ${index + 1}`, mode: 'driving', distance }] }];
    return { geometry: encodePath(path), distance, duration: distance / METRES_PER_SECOND, legs };
  });
  const waypoints = asked.map((point) => ({
    distance: best.reduce(
      (least, vertex) => Math.min(least, distanceM(toLatLon(point), toLatLon(vertex))),
      Infinity,
    ),
  }));
  return json({ code: 'Ok', routes, waypoints });
}

function answerNominatim({ pathname, searchParams }: URL, { searchResults = [], stateAt }: StandInOptions) {
  if (pathname.endsWith('/reverse')) {
    const state = stateAt?.({ lat: Number(searchParams.get('lat')), lon: Number(searchParams.get('lon')) });
    return json(state ? { address: { state } } : { error: 'Unable to geocode' });
  }
  const wanted = (searchParams.get('q') ?? '').replace(/,.*/, '').toLowerCase();
  const hits = searchResults.map(({ name, kind = 'city', state, lat, lon, tags }, index) => ({
    osm_type: 'node',
    osm_id: 9e9 + index,
    lat: String(lat),
    lon: String(lon),
    name,
    display_name: name,
    category: 'place',
    type: kind,
    address: state ? { state } : {},
    extratags: tags ?? null,
  }));
  return json(hits.filter(({ name }) => name.toLowerCase().includes(wanted)));
}

/** OSRM, Overpass and Nominatim on one loopback port. */
export async function startStandIn(options: StandInOptions): Promise<StandIn> {
  const requests: StandInRequest[] = [];

  async function answer(incoming: IncomingMessage): Promise<Fault> {
    if (incoming.method === 'OPTIONS') return { status: 204, body: '' };
    const { socket } = incoming;
    const url = new URL(incoming.url ?? '/', 'http://127.0.0.1');
    const service = (['osrm', 'overpass', 'nominatim'] as const).find((name) =>
      url.pathname.startsWith(`/${name}/`),
    );
    if (!service) return { status: 404, body: 'Not found' };

    const query = new URLSearchParams(await text(incoming)).get('data') ?? url.searchParams.get('q') ?? '';
    const userAgent = incoming.headers['user-agent'];
    const request: StandInRequest = {
      service,
      url: url.pathname + url.search,
      query,
      userAgent,
      at: Date.now(),
      sent: [],
      closed: new Promise((resolve) => socket.once('close', resolve)),
    };
    const index = requests.filter((earlier) => earlier.service === service).length;
    requests.push(request);

    const fault = await options.fault?.(request, index);
    if (fault) return fault;
    if (service === 'osrm') return answerRoutes(url, options.routes);
    if (service === 'nominatim') return answerNominatim(url, options);
    const elements = answerOverpass(query, options.elements);
    request.sent = elements
      .filter(({ type, tags }) => tags && type !== 'count')
      .map(({ type, id }) => `${type}/${id}`);
    return json({ version: 0.6, elements });
  }

  const server = createServer(async (incoming, response) => {
    const reply = await answer(incoming).catch((error: unknown) => ({ status: 400, body: String(error) }));
    if (reply === 'drop') response.destroy();
    if (reply === 'flood') response.writeHead(200, HEADERS).write(' '.repeat(FLOOD_BYTES));
    if (typeof reply !== 'string') response.writeHead(reply.status, HEADERS).end(reply.body);
  });
  await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));
  const base = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;

  return {
    servers: {
      osrmUrl: `${base}/osrm`,
      overpassUrl: `${base}/overpass`,
      nominatimUrl: `${base}/nominatim`,
      contact: 'tests@example.org',
    },
    requests,
    close: () =>
      new Promise((resolve) => {
        server.close(() => resolve());
        server.closeAllConnections();
      }),
  };
}
