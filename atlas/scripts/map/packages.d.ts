declare module 'fontnik' {
  export function range(
    options: { font: Buffer; start: number; end: number },
    done: (error: Error | null, glyphs: Buffer) => void,
  ): void;
}

declare module 'polylabel' {
  export default function polylabel(
    rings: number[][][],
    precision: number,
  ): [number, number] & { distance: number };
}
