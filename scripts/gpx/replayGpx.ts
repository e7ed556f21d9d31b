import { DOMParser, onErrorStopParsing, type Element } from '@xmldom/xmldom';

import { usableAltitude } from '@/lib/hike/fixes';
import { elapsedSeconds } from '@/lib/hike/spans';
import { createTrack } from '@/lib/hike/track';
import type { Fix, Span } from '@/lib/hike/types';

const GOOD_ACCURACY_M = 5;

const elementsIn = (parent: Pick<Element, 'getElementsByTagNameNS'>, name: string) => [
  ...parent.getElementsByTagNameNS('*', name),
];
const textIn = (point: Element, name: string) => elementsIn(point, name)[0]?.textContent?.trim() || null;
const numberOrNull = (text: string | null) => (text ? Number(text) : null);

// Read from the document itself: GeoJSON converters drop one-point segments and misalign missing values.
function toFix(point: Element): Fix {
  return {
    lat: numberOrNull(point.getAttribute('lat')) ?? NaN,
    lon: numberOrNull(point.getAttribute('lon')) ?? NaN,
    altM: usableAltitude(numberOrNull(textIn(point, 'ele')), null),
    accuracyM: numberOrNull(textIn(point, 'accuracy')) ?? GOOD_ACCURACY_M,
    t: Date.parse(textIn(point, 'time') ?? ''),
  };
}

function spanOf(fixes: Fix[]): Span {
  const times = fixes.map(({ t }) => t);
  return { from: times.reduce((a, b) => Math.min(a, b)), to: times.reduce((a, b) => Math.max(a, b)) };
}

/** Feeds a GPX track to the recorder's code. Each track segment is a stretch between pauses. */
export function replayGpx(xml: string) {
  const gpx = new DOMParser({ onError: onErrorStopParsing }).parseFromString(
    xml.replace(/^\uFEFF/, ''),
    'text/xml',
  );
  const segments = elementsIn(gpx, 'trkseg')
    .map((segment) =>
      elementsIn(segment, 'trkpt')
        .map(toFix)
        .filter(({ t }) => Number.isFinite(t)),
    )
    .filter((fixes) => fixes.length > 0);
  if (segments.length === 0) throw new Error('it has no track points with times');

  const track = createTrack();
  const spans: Span[] = [];
  for (const fixes of segments) {
    spans.push(spanOf(fixes));
    track.add(fixes, spans);
  }
  const { distanceM, gainM, highM, lowM } = track.meter().figures();
  return { distanceM, elapsedS: elapsedSeconds(spans, 0), gainM, highM, lowM };
}
