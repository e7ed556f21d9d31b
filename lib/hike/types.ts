import { z } from 'zod';

const fixSchema = z.object({
  lat: z.number(),
  lon: z.number(),
  /** Above sea level; null when the receiver has none. */
  altM: z.number().nullable(),
  accuracyM: z.number(),
  t: z.number(),
});

export type Fix = z.infer<typeof fixSchema>;

export interface Height extends Fix {
  altM: number;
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

/** See timeline.ts. It is stored, because the background task may start afresh for every delivery. */
const timelineSchema = z.object({
  /** When the recorder was last alive. */
  seenAt: z.number(),
  /** Added to the phone's time, and to a fix's, to give the hike's. */
  clockShiftMs: z.number(),
  fixShiftMs: z.number(),
  doubted: z.object({ fixes: z.array(fixSchema).min(1), lagMs: z.number() }).nullable(),
});

export const NEW_TIMELINE: Timeline = { seenAt: 0, clockShiftMs: 0, fixShiftMs: 0, doubted: null };

/** The height of the sea above the ellipsoid at one place. */
const seaLevelSchema = z.object({ lat: z.number(), lon: z.number(), heightM: z.number() });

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
  // Hikes from release 1.1.0 have none of the rest.
  /** Minutes ahead of UTC where the hike began, so that its date is the same wherever it is read. */
  utcOffsetMin: z.number().nullable().default(null),
  questId: z.string().nullable().default(null),
  timeline: timelineSchema.default(NEW_TIMELINE),
  seaLevel: seaLevelSchema.nullable().default(null),
});

export type Span = z.infer<typeof spanSchema>;
export type Timeline = z.infer<typeof timelineSchema>;
export type SeaLevel = z.infer<typeof seaLevelSchema>;
export type Figures = z.infer<typeof figuresSchema>;
export type Hike = z.infer<typeof hikeSchema>;
export type HikePlan = Pick<Hike, 'title' | 'questId'>;

/** After `declined` the system will ask again; after `denied` only its settings can help. */
export type TrackerStart = 'started' | 'declined' | 'denied' | 'off' | 'failed';

export interface Tracker {
  /** On a phone the fixes come through the background task instead of `onFixes`. */
  start(onFixes: (fixes: Fix[]) => void): Promise<TrackerStart>;
  stop(): Promise<void>;
}
