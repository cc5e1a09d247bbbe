export function formatNames(names: string[]): string {
  return names.map((name) => `“${name}”`).join(', ');
}
