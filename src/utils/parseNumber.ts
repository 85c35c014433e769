const GROUPED_THOUSANDS = /^\d{1,3}(,\d{3})+(\.\d*)?$/;
const DECIMAL_NUMBER = /^-?(\d+\.?\d*|\.\d+)$/;

/**
 * Parses "1,250.50", "$40" and the "7,5" of a keypad with a decimal comma.
 * Returns null for blank `text` and NaN for anything else.
 */
export function parseNumber(text: string): number | null {
  const compactText = text.trim().replace(/^\$\s*/, '');
  if (compactText === '') {
    return null;
  }
  const digits = compactText.replace(
    /,/g,
    GROUPED_THOUSANDS.test(compactText) ? '' : '.',
  );
  return DECIMAL_NUMBER.test(digits) ? Number(digits) : NaN;
}
