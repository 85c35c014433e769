const MAX_INLINE_NAME_LENGTH = 22;

/** Sizes the team name in a wrapping row with a runs stepper. A long name takes its own line. */
export function getRunsLabelClass(teamName: string): string {
  return teamName.length > MAX_INLINE_NAME_LENGTH
    ? 'w-full'
    : 'grow basis-[7.5rem]';
}
