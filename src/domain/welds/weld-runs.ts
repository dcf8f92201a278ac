export interface PlacedWeld {
  code: string;
  /** Its place in the list of all the project's welds. */
  place: number | undefined;
}

const SHORTEST_RUN = 3;
const ENDS_IN_NUMBER = /^(|.*\D)(\d+)$/;

function idAfter(code: string): string | null {
  const [, prefix, digits] = ENDS_IN_NUMBER.exec(code) ?? [];
  return digits ? prefix + String(BigInt(digits) + 1n).padStart(digits.length, '0') : null;
}

/** No number is skipped, and no other weld, such as W-002A, lies between the two. */
const follows = (last: PlacedWeld, next: PlacedWeld): boolean =>
  last.place !== undefined && next.place === last.place + 1 && next.code === idAfter(last.code);

/** `W-001 to W-024, W-026, W-027`, for welds in list order. It names those welds and no other. */
export function weldRuns(welds: readonly PlacedWeld[]): string {
  const runs: PlacedWeld[][] = [];
  for (const weld of welds) {
    const run = runs.at(-1);
    const last = run?.at(-1);
    if (run && last && follows(last, weld)) run.push(weld);
    else runs.push([weld]);
  }
  return runs
    .map((run) => run.map(({ code }) => code))
    .flatMap((codes) => (codes.length < SHORTEST_RUN ? codes : `${codes[0]} to ${codes.at(-1)}`))
    .join(', ');
}
