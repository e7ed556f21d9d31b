/** Text from the map must not reach the terminal as control codes. */
const printable = (text: string) => text.replace(/\p{Cc}+/gu, ' ');

export const note = (text: string) => console.error(printable(text));

/** Any failure becomes one line on stderr and a non-zero exit. */
export function runTool(main: () => Promise<void>) {
  main().catch((error: unknown) => {
    note(error instanceof Error ? error.message : String(error));
    process.exitCode = 1;
  });
}

export function printTable(rows: readonly (readonly string[])[]) {
  const cells = rows.map((row) => row.map(printable));
  const widths =
    cells[0]?.map((_, column) => Math.max(...cells.map((row) => row[column]?.length ?? 0))) ?? [];
  console.log(
    cells
      .map((row) =>
        row
          .map((cell, column) => cell.padEnd(widths[column] ?? 0))
          .join('  ')
          .trimEnd(),
      )
      .join('\n'),
  );
}
