export const FREE_STARTS = 5;

export const freeStartsLeft = (used: number) => Math.max(0, FREE_STARTS - used);

export const describeFreeStarts = (left: number) => `${left} of ${FREE_STARTS} free Quests left`;

export function parseCount(text: string | null): number | null {
  return text !== null && /^\d+$/.test(text) ? Number(text) : null;
}
