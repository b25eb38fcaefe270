/**
 * A number as typed into a field, with a decimal point or comma. Empty is
 * undefined, and anything else NaN, which every number schema refuses.
 */
export function typedNumber(text: string): number | undefined {
  const typed = text.normalize('NFKC').trim().replace(',', '.');
  if (typed === '') return undefined;
  return /^(\d+\.?\d*|\.\d+)$/.test(typed) ? Number(typed) : NaN;
}
