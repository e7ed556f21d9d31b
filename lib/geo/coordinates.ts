import type { LatLon } from './point';

export type CoordinateReading =
  { kind: 'point'; point: LatLon } | { kind: 'invalid'; message: string } | { kind: 'text' };

/** Degrees, then minutes and seconds if given, with the hemisphere letter or ''. */
interface Angle {
  parts: number[];
  isNegative: boolean;
  letter: string;
}

const DECIMALS = 6;
const ONLY_COORDINATE_SIGNS = /^[-+\d\s.,;/:°'"NSEW]+$/;
/** A lone number, a ZIP+4 code or a grid address such as "100 N 200 W". */
const NUMERIC_TEXT = /^[-+]?[\d.]*$|^\d+-\d+$|^\d{3,} ?[NSEW]? \d+ ?[NSEW]?$/;
const UNREADABLE = 'These coordinates could not be read. Try latitude, then longitude: 44.5, -120.25.';

const invalid = (message: string): CoordinateReading => ({ kind: 'invalid', message });

function tidy(text: string): string {
  const plain = text
    .toUpperCase()
    .replace(/[−‐‑‒–—]/g, '-')
    .replace(/[º˚]/g, '°')
    .replace(/[′’‘´]/g, "'")
    .replace(/[″”“]/g, '"')
    .replace(/\b(N)ORTH\b|\b(S)OUTH\b|\b(E)AST\b|\b(W)EST\b/g, '$1$2$3$4')
    .replace(/[()[\]{}\s]+/g, ' ')
    .replace(/- (?=\d)/g, '-')
    .trim();
  const hasDecimalCommas = !plain.includes('.') && !/^[-+\d,]+$/.test(plain);
  return hasDecimalCommas ? plain.replace(/(\d),(\d)/g, '$1.$2') : plain;
}

function angleOf(text: string): Angle {
  const parts = (text.match(/\d*\.?\d+/g) ?? []).map(Number);
  return { parts, isNegative: text.includes('-'), letter: text.replace(/[^NSEW]/g, '') };
}

function halvesOf(text: string): [string, string] | null {
  const lettered =
    /^([NSEW][^NSEW]+)([NSEW][^NSEW]+)$/.exec(text) ?? /^([^NSEW]+[NSEW])([^NSEW]+[NSEW])$/.exec(text);
  if (lettered) return [lettered[1] ?? '', lettered[2] ?? ''];
  const numbers = text.match(/[-+]?\d*\.?\d+/g) ?? [];
  if (/[NSEW]/.test(text) || numbers.length % 2 === 1) return null;
  return [numbers.slice(0, numbers.length / 2).join(' '), numbers.slice(numbers.length / 2).join(' ')];
}

/** In "44-30 120-15" the dashes may only separate, so the sign is unknown. */
const hasInnerMinus = (half: string) => /\d\D*-/.test(half);

function faultIn({ parts, isNegative, letter }: Angle, name: string, limit: number): string | null {
  const [degrees = 0, ...smaller] = parts;
  if (parts.length === 0 || parts.length > 3 || !parts.slice(0, -1).every(Number.isInteger))
    return UNREADABLE;
  if (degrees >= limit) return `${name} must be between -${limit} and ${limit}. Latitude comes first.`;
  if (smaller.some((part) => part >= 60)) return 'Minutes and seconds must be under 60.';
  if (isNegative && /[NE]/.test(letter))
    return `A minus sign and ${letter} contradict each other. Use one of them.`;
  return null;
}

function degreesOf({ parts: [degrees = 0, minutes = 0, seconds = 0], isNegative, letter }: Angle): number {
  const size = Number((degrees + minutes / 60 + seconds / 3600).toFixed(DECIMALS));
  return isNegative || /[SW]/.test(letter) ? -size : size;
}

export function readCoordinates(input: string): CoordinateReading {
  const text = tidy(input);
  const numberCount = text.match(/[\d.]+/g)?.length ?? 0;
  if (numberCount < 2 || !ONLY_COORDINATE_SIGNS.test(text) || NUMERIC_TEXT.test(text))
    return { kind: 'text' };
  if (/^[-+]?\d+,\d+(,[-+]?\d+)*$/.test(text)) {
    return invalid(
      'The comma could be a decimal mark or a separator. Put a space between latitude and longitude.',
    );
  }

  const halves = halvesOf(text);
  if (!halves || halves.some(hasInnerMinus) || /\.\d*\./.test(text)) return invalid(UNREADABLE);
  const [first, second] = [angleOf(halves[0]), angleOf(halves[1])];
  const [lat, lon] = /[EW]/.test(first.letter) ? [second, first] : [first, second];
  if (/[EW]/.test(lat.letter) || /[NS]/.test(lon.letter))
    return invalid('Give one of N or S, and one of E or W.');
  const fault = faultIn(lat, 'Latitude', 90) ?? faultIn(lon, 'Longitude', 180);
  if (fault) return invalid(fault);
  if (lat.parts.length > 1 !== lon.parts.length > 1)
    return invalid('Write latitude and longitude in the same form.');
  return { kind: 'point', point: { lat: degreesOf(lat), lon: degreesOf(lon) } };
}
