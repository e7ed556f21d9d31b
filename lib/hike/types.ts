import { z } from 'zod';

import type { LatLon } from '@/lib/geo/point';

export interface Fix extends LatLon {
  /** Above sea level; null when the receiver has none. */
  altM: number | null;
  accuracyM: number;
  t: number;
}

export interface TrackPoint extends Fix {
  /** Counts up at each resume. Nothing is measured or drawn between two segments. */
  segment: number;
}

export const TITLE_LIMIT = 60;
export const NOTES_LIMIT = 500;
const CARD_THEMES = ['forest', 'sand', 'slate'] as const;
export type CardTheme = (typeof CARD_THEMES)[number];

export const titleSchema = z
  .string()
  .trim()
  .min(1, 'Give the hike a title.')
  .max(TITLE_LIMIT, `Use ${TITLE_LIMIT} characters or fewer.`);
export const notesSchema = z.string().max(NOTES_LIMIT, `Use ${NOTES_LIMIT} characters or fewer.`);

/** The time of one segment; `to` is null while it is being recorded. */
const spanSchema = z.object({ from: z.number(), to: z.number().nullable() });

const figuresSchema = z.object({
  distanceM: z.number(),
  gainM: z.number(),
  highM: z.number().nullable(),
  lowM: z.number().nullable(),
});

const cardSchema = z.object({
  id: z.string(),
  theme: z.enum(CARD_THEMES),
  imagePath: z.string(),
  createdAt: z.number(),
});

export const hikeSchema = figuresSchema.extend({
  id: z.string(),
  title: titleSchema,
  notes: notesSchema,
  status: z.enum(['recording', 'paused', 'finished']),
  startedAt: z.number(),
  endedAt: z.number().nullable(),
  spans: z.array(spanSchema),
  elapsedS: z.number(),
  /** A few encoded lines, so that a list can draw the hike without reading its track. */
  outline: z.array(z.string()),
  card: cardSchema.nullable(),
});

export type Span = z.infer<typeof spanSchema>;
export type Figures = z.infer<typeof figuresSchema>;
export type Hike = z.infer<typeof hikeSchema>;

export type TrackerStart = 'started' | 'denied' | 'off' | 'failed';

export interface Tracker {
  /** On a phone the fixes come through the background task instead of `onFixes`. */
  start(onFixes: (fixes: Fix[]) => void): Promise<TrackerStart>;
  stop(): Promise<void>;
}
