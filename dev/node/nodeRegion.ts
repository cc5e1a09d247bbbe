/** Monday. */
export const ISO_FIRST_WEEKDAY = 1;

export function getNodeRegionCode(): string | null {
  return new Intl.Locale(new Intl.DateTimeFormat().resolvedOptions().locale).region ?? null;
}
