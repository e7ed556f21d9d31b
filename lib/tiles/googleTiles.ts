import axios, { isAxiosError } from 'axios';
import { z, ZodError } from 'zod';

import type { Bounds } from '@/lib/geo/point';
import { succeeds, type Records } from '@/lib/storage/records';
import type { Clock } from '@/lib/time/clock';

export const GOOGLE_TILES_URL = 'https://tile.googleapis.com';

const TIMEOUT_MS = 15_000;
const RENEW_EARLY_MS = 3_600_000;
const FIRST_PAUSE_MS = 2000;
const LONGEST_PAUSE_MS = 300_000;

const MAP_STYLE = {
  mapType: 'roadmap',
  language: 'en-US',
  region: 'US',
  // Twice the pixels over the same ground; plain tiles are blurred on a phone's screen.
  scale: 'scaleFactor2x',
  highDpi: true,
};

const tokenSchema = z.object({ session: z.string().min(1), expiry: z.coerce.number() });
const TOKEN_KEY = { name: 'tileToken', schema: tokenSchema };
const creditSchema = z.object({ copyright: z.string() });
type Token = z.infer<typeof tokenSchema>;

export interface Viewport {
  bounds: Bounds;
  /** In 256-point tiles. */
  zoom: number;
}

/** Tiles come only with their credit, since they may not be shown without it. */
export interface BaseMap {
  tileUrl: string;
  copyright: string;
}

interface Options {
  key: string;
  /** What a restricted key needs. */
  headers: Record<string, string>;
  clock: Pick<Clock, 'now'>;
  /** Keeps the token between launches. It is part of each tile's address, so a new one empties the HTTP cache. */
  records?: Pick<Records, 'read' | 'write'>;
  url?: string;
}

export function createGoogleTiles({ key, headers, clock, records, url = GOOGLE_TILES_URL }: Options) {
  const http = axios.create({ baseURL: url, timeout: TIMEOUT_MS, headers, params: { key } });
  let token: Token | undefined;
  let reading: Promise<Token | undefined> | undefined;
  let renewal: Promise<Token> | undefined;
  let latest: BaseMap | null = null;
  let probes = Math.floor(clock.now());
  let pauseMs = 0;
  let pausedUntil = 0;

  // A token that cannot be read only costs a new one.
  const readStored = async () => (token = await records?.read(TOKEN_KEY).catch(() => undefined));

  async function renew(): Promise<Token> {
    try {
      const { data } = await http.post('/v1/createSession', MAP_STYLE);
      const fresh = (token = tokenSchema.parse(data));
      // A token that cannot be stored still serves this launch.
      await Promise.allSettled([records?.write(TOKEN_KEY, fresh)]);
      return fresh;
    } finally {
      renewal = undefined;
    }
  }

  async function ask({ bounds: [west, south, east, north], zoom }: Viewport): Promise<BaseMap> {
    await (reading ??= readStored());
    const { session } =
      token && token.expiry * 1000 - RENEW_EARLY_MS > clock.now() ? token : await (renewal ??= renew());
    const params = { session, west, south, east, north, zoom };
    const { data } = await http.get('/tile/v1/viewport', { params });
    return {
      tileUrl: `${url}/v1/2dtiles/{z}/{x}/{y}?session=${encodeURIComponent(session)}&key=${encodeURIComponent(key)}`,
      copyright: creditSchema.parse(data).copyright,
    };
  }

  /** Tries a tile on the equator, which says nothing of the user; another each time, so that no cache answers. */
  const servesTiles = ({ tileUrl }: BaseMap) =>
    succeeds(
      axios.get(tileUrl.replace('{z}/{x}/{y}', `10/${probes++ % 1024}/512`), {
        timeout: TIMEOUT_MS,
        headers,
        responseType: 'arraybuffer',
      }),
    );

  return {
    latest: () => latest,
    /**
     * After a failure the last base map stays for as long as its tiles still come, and `retryInMs` says when to
     * ask again. Each failure in a row doubles that time.
     */
    async baseMapFor(viewport: Viewport): Promise<{ baseMap: BaseMap | null; retryInMs?: number }> {
      if (clock.now() < pausedUntil) return { baseMap: latest, retryInMs: pausedUntil - clock.now() };
      try {
        latest = await ask(viewport);
        pauseMs = 0;
        return { baseMap: latest };
      } catch (error) {
        if (!isAxiosError(error) && !(error instanceof ZodError)) throw error;
        // An expired token has no documented status, so any refusal earns a new one, unless it says "busy".
        const status = isAxiosError(error) ? error.response?.status : undefined;
        if (status && status < 500 && status !== 429) token = undefined;
        pauseMs = Math.min(LONGEST_PAUSE_MS, pauseMs * 2 || FIRST_PAUSE_MS);
        pausedUntil = clock.now() + pauseMs;
        if (latest && !(await servesTiles(latest))) latest = null;
        return { baseMap: latest, retryInMs: pauseMs };
      }
    },
  };
}

export type GoogleTiles = ReturnType<typeof createGoogleTiles>;
