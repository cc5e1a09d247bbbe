/** Cuts `text` to `maxLength` code points, so that no surrogate pair is split. */
export function truncateText(text: string, maxLength: number): string {
  return text.length <= maxLength ? text : Array.from(text).slice(0, maxLength).join('');
}

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Appends `suffix`, shortening `text` so that the result fits in `maxLength` code points. */
export function appendSuffix(text: string, suffix: string, maxLength: number): string {
  return truncateText(text, maxLength - countCodePoints(suffix)) + suffix;
}

/** Applies a length limit to one change of a field: the inserted text is cut, never the rest. */
export function limitTextInput(previousText: string, text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  const previousCodePoints = Array.from(previousText);
  const codePoints = Array.from(text);
  const unchangedSuffix: string[] = [];
  while (
    unchangedSuffix.length < maxLength &&
    codePoints.length > 0 &&
    codePoints.at(-1) === previousCodePoints.pop()
  ) {
    unchangedSuffix.unshift(...codePoints.splice(-1));
  }
  return appendSuffix(codePoints.join(''), unchangedSuffix.join(''), maxLength);
}

/** SQLite's bindings end a string at a NUL, and UTF-8 has no encoding for a lone surrogate. */
export function replaceUnstorableCharacters(text: string): string {
  return text.replace(/[\0\ud800-\udfff]/gu, '\ufffd');
}

/** The first of `formatName(firstNumber)`, `formatName(firstNumber + 1)`, … that is not in use. */
export function findUnusedName(
  formatName: (nameNumber: number) => string,
  isUsed: (name: string) => boolean,
  firstNumber = 1,
): string {
  let nameNumber = firstNumber;
  while (isUsed(formatName(nameNumber))) nameNumber += 1;
  return formatName(nameNumber);
}
