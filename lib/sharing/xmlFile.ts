import { gpx, kml } from '@tmcw/togeojson';
import { DOMParser, type Document, type Element } from '@xmldom/xmldom';

import { FileRefusal } from './fileRefusal';

const all = (root: Document | Element, tag: string) => Array.from(root.getElementsByTagName(tag));
const nameOf = (parent: Element | undefined) =>
  Array.from(parent?.childNodes ?? []).find(({ nodeName }) => nodeName === 'name')?.textContent ?? '';

function parse(text: string): Document {
  try {
    // Only a fatal error throws. The rest, such as a bare & in a name, are common and harmless.
    return new DOMParser({ locator: false, onError: () => undefined }).parseFromString(text, 'text/xml');
  } catch (cause) {
    throw new FileRefusal('The file is damaged or cut short. Export it again.', { cause });
  }
}

/** togeojson would skip such a point, or read "44,5" as 44. */
function checkGpxPoints(document: Document) {
  for (const point of ['trkpt', 'rtept', 'wpt'].flatMap((tag) => all(document, tag))) {
    const degrees = ['lat', 'lon'].map((axis) => point.getAttribute(axis)?.trim() ?? '');
    if (degrees.some((text) => text === '' || !Number.isFinite(Number(text))))
      throw new FileRefusal(
        `A point is at “${degrees.join(' ').slice(0, 40)}”, which is not in degrees like 44.5 -121.3.`,
      );
  }
}

/** Google Earth allows spaces beside the commas, which togeojson takes for the end of a position. */
function tidyKmlCoordinates(document: Document) {
  for (const list of all(document, 'coordinates')) {
    const text = (list.textContent ?? '').replace(/\s+/g, ' ').replace(/ ?, ?/g, ',').trim();
    const isSound = (numbers: string[]) =>
      numbers.length >= 2 && numbers.length <= 3 && !numbers.map(Number).includes(NaN);
    const damaged = text.split(' ').find((position) => !isSound(position.split(',')));
    if (damaged)
      throw new FileRefusal(
        `A point is at “${damaged.slice(0, 40)}”, which is not in degrees like -121.3,44.5.`,
      );
    list.textContent = text;
  }
}

/** GPX or KML as GeoJSON, with the names that GeoJSON has no room for. */
export function readXmlFile(text: string) {
  const document = parse(text);
  const root = document.documentElement?.nodeName;
  if (root === 'gpx') {
    checkGpxPoints(document);
    const title = nameOf(all(document, 'metadata')[0]);
    return { json: gpx(document), title, routePointNames: all(document, 'rtept').map(nameOf) };
  }
  if (root !== 'kml') throw new FileRefusal('The file is not GPX, KML or GeoJSON.');
  tidyKmlCoordinates(document);
  return { json: kml(document), title: nameOf(all(document, 'Document')[0]), routePointNames: [] };
}
