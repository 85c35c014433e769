/** Joins the non-empty `details` into one line: "Jun 12 · Madison, WI". */
export function joinDetails(
  ...details: (string | false | null | undefined)[]
): string {
  return details.filter(Boolean).join(' · ');
}
