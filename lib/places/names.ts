import { foldText } from '@/lib/format/text';

const WAY_IN_ENDING = /( ?(trail( ?head)?|parking( area)?|car park|\blot))+$/;

/** A name as it is compared: without case, accents, spaces or punctuation. */
const lettersOf = (name: string) => foldText(name).replaceAll(' ', '');

/** What "Fern Gap Trail", "Fern Gap Trailhead" and "Fern Gap Parking Lot" have in common. */
export const stemOf = (name: string) => lettersOf(foldText(name).replace(WAY_IN_ENDING, ''));
