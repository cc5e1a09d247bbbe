/** Letters that Unicode does not decompose into a base letter and an accent. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
};
const NUMBER_WIDTH = 8;

/** Lower case, with no accent, apostrophe or full-width form. */
export function normalizeText(text: string): string {
  // Apostrophes go first, since NFKD turns "´" into a space and an accent.
  return text
    .replace(/['‘’´`ʼ′＇]/g, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[øłđıßæœ]/g, (letter) => LETTER_REPLACEMENTS[letter]);
}

/** Keys compare with `<` in natural order: "Problem 2" before "problem 10". */
export function getSortKey(text: string): string {
  return normalizeText(text.trim()).replace(/\d+/g, (digits) => digits.padStart(NUMBER_WIDTH, '0'));
}
