export function getNodeRegionCode(): string | null {
  return new Intl.Locale(new Intl.DateTimeFormat().resolvedOptions().locale).region ?? null;
}
