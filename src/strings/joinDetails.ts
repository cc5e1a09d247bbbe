/** "Boulder · Céüse". Blank details are left out. */
export function joinDetails(details: (string | null | undefined)[]): string {
  return details.filter((detail) => detail?.trim()).join(' · ');
}
