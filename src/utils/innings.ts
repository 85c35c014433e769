const OUTS_PER_INNING = 3;

/** Whole innings, then extra outs in scorebook notation ("5.2", "5,2") or as thirds ("5 2/3"). */
const INNINGS_PATTERN = /^(\d*)(?:[.,]([0-2]?)|(?:^|\b[\s-]+)([12])\/3)?$/;

/** Converts innings to outs. Returns NaN if `text` is blank or invalid. */
export function parseInnings(text: string): number {
  const match = INNINGS_PATTERN.exec(text.trim());
  if (!match || !/\d/.test(text)) {
    return NaN;
  }
  const [, inningCount, outCount, thirdCount] = match;
  return (
    Number(inningCount) * OUTS_PER_INNING + Number(outCount ?? thirdCount ?? 0)
  );
}

/** Returns "5.2" for 17 outs and "6" for 18. */
export function formatInnings(outCount: number): string {
  const inningCount = Math.floor(outCount / OUTS_PER_INNING);
  const extraOutCount = outCount % OUTS_PER_INNING;
  return extraOutCount > 0
    ? `${inningCount}.${extraOutCount}`
    : String(inningCount);
}
