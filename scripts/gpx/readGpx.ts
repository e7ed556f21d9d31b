import { DOMParser, type Element, type Node } from '@xmldom/xmldom';
import { z } from 'zod';

import { byTime, usableAltitude } from '@/lib/hike/fixes';
import type { Fix } from '@/lib/hike/types';

import { mendTimes } from './times';

const GOOD_ACCURACY_M = 5;
/** GPX has no accuracy in metres, so apps add their own. The second is OpenTracks'. */
const ACCURACY_ELEMENTS = ['accuracy', 'accuracy_horizontal'];

const decimal = (limit: number) =>
  z.string().min(1).transform(Number).pipe(z.number().min(-limit).max(limit));
/** GPX times are UTC unless they name a zone. */
const toMs = (time: string) => Date.parse(/(Z|[+-]\d\d:\d\d)$/.test(time) ? time : `${time}Z`);

const pointSchema = z.object({
  lat: decimal(90),
  lon: decimal(180),
  ele: decimal(100_000).nullable(),
  accuracy: decimal(Infinity).nullable(),
  time: z.iso.datetime({ offset: true, local: true }).transform(toMs).pipe(z.number()),
});

const EXPECTED = {
  lat: 'a number from -90 to 90, such as 44.25',
  lon: 'a number from -180 to 180, such as -120.25',
  ele: 'metres, such as 1250.5',
  accuracy: 'metres, such as 4.5',
  time: 'a time such as 2026-06-01T15:00:00Z',
};

const childrenOf = (parent: Node, name: string) =>
  [...parent.childNodes].filter((node): node is Element => node.localName === name);
const textOf = ([element]: Iterable<Element>) => element?.textContent?.trim() || null;
const textIn = (point: Element, name: string) => textOf(childrenOf(point, name));

function toFix(point: Element): Fix {
  const texts = {
    lat: point.getAttribute('lat')?.trim(),
    lon: point.getAttribute('lon')?.trim(),
    ele: textIn(point, 'ele'),
    accuracy: textOf(ACCURACY_ELEMENTS.flatMap((name) => [...point.getElementsByTagNameNS('*', name)])),
    time: textIn(point, 'time'),
  };
  const { data, error } = pointSchema.safeParse(texts);
  if (error) {
    const field = error.issues[0]?.path[0] as keyof typeof texts;
    const found = texts[field] ? `"${texts[field].slice(0, 40)}"` : 'missing';
    throw new Error(`Line ${point.lineNumber}: ${field} is ${found}. It must be ${EXPECTED[field]}.`);
  }
  const { lat, lon, ele, accuracy, time } = data;
  return { lat, lon, altM: usableAltitude(ele, null), accuracyM: accuracy ?? GOOD_ACCURACY_M, t: time };
}

function parseXml(xml: string) {
  let problem = '';
  const parser = new DOMParser({
    onError(level, message, { locator }) {
      if (level === 'warning') return;
      problem ||= `Line ${Math.max(1, locator?.lineNumber ?? 1)}: ${message.slice(0, 120)}`;
      throw new Error(problem);
    },
  });
  try {
    return parser.parseFromString(xml.trimStart(), 'text/xml');
  } catch (cause) {
    throw new Error(`This is not whole XML in UTF-8. ${problem}`, { cause });
  }
}

/**
 * The track segments and their fixes, both in time order. A point with no time is left out.
 * Read from the document itself: GeoJSON converters drop one-point segments and misalign missing values.
 */
export function readGpx(xml: string): Fix[][] {
  const segments = childrenOf(parseXml(xml), 'gpx')
    .flatMap((gpx) => childrenOf(gpx, 'trk'))
    .flatMap((track) => childrenOf(track, 'trkseg'))
    .map((segment) =>
      childrenOf(segment, 'trkpt')
        .filter((point) => textIn(point, 'time') !== null)
        .map(toFix),
    )
    .map(mendTimes)
    .filter((fixes) => fixes.length > 0);
  if (segments.length === 0) throw new Error('The file has no track points with times.');
  return segments.sort((a, b) => byTime(a[0]!, b[0]!));
}
