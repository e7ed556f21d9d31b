import { range } from 'd3-array';

const UNITS_PER_CALL = 4096;
const DECLARES_LATIN_1 = /^<\?xml[^>]*encoding=["'](iso-8859-1|windows-1252)["']/i;

function textOfUnits(count: number, unitAt: (index: number) => number): string {
  const run = (from: number) =>
    String.fromCharCode(...range(from, Math.min(count, from + UNITS_PER_CALL)).map(unitAt));
  return range(0, count, UNITS_PER_CALL).map(run).join('');
}

/** In the encoding that the file itself states, or else UTF-8. A phone's TextDecoder knows only the last. */
export function fileText(bytes: Uint8Array): string {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const mark = bytes.length < 2 ? 0 : view.getUint16(0);
  if (mark === 0xfeff || mark === 0xfffe)
    return textOfUnits(bytes.length >> 1, (index) => view.getUint16(index * 2, mark === 0xfffe));
  const text = new TextDecoder().decode(bytes);
  // Some apps declare Latin-1 and write UTF-8 all the same.
  return DECLARES_LATIN_1.test(text) && text.includes('\ufffd')
    ? textOfUnits(bytes.length, (index) => view.getUint8(index))
    : text;
}
