import { normalizeText } from './normalizeText';

const GRADE_PATTERN = /^(v\d+|\d[abc]|5\.\d+[a-d]?)[+-]?$/;
const UMLAUT_PATTERN = /[äöü\u0308]/i;
const SHORT_WORD_PATTERN = /^[a-z]{1,3}$/;
/** A dot between digits belongs to a grade, as in "5.9". */
const SEPARATOR_PATTERN = /[\s,;:!?/()[\]"“”]+|-(?=[a-z])|\.(?!\d)/g;

/** Each is made of results of `getSearchText`. */
export interface SearchFields {
  /** The name and the location. */
  text: string;
  /** The grade and the discipline, whose words match only as a whole. */
  keywords: string;
}

function separateWords(text: string): string {
  return normalizeText(text).replace(SEPARATOR_PATTERN, ' ');
}

/** "Mühl" becomes "Muehl", as it is typed on a keyboard with no umlauts. */
function expandUmlauts(text: string): string {
  return text.normalize('NFD').replaceAll('\u0308', 'e');
}

/** The words of `text`, with umlauts in both spellings, each between spaces. */
export function getSearchText(text: string): string {
  const spellings = UMLAUT_PATTERN.test(text) ? `${text} ${expandUmlauts(text)}` : text;
  return ` ${separateWords(spellings)} `;
}

/** A grade matches a whole word of the text, a short word the start of one, and any other a part. */
function getTextPattern(word: string): string {
  if (GRADE_PATTERN.test(word)) return ` ${word} `;
  return SHORT_WORD_PATTERN.test(word) ? ` ${word}` : word;
}

/** Returns a test for whether a climb has every word of `query`. */
export function createSearchMatcher(query: string): (fields: SearchFields) => boolean {
  const spellings = new Set([query.normalize('NFD'), expandUmlauts(query)]);
  const termLists = Array.from(spellings, (spelling) =>
    separateWords(spelling)
      .split(' ')
      .map((word) => ({ keyword: ` ${word} `, pattern: getTextPattern(word) })),
  );
  return ({ text, keywords }) =>
    termLists.some((terms) =>
      terms.every(({ keyword, pattern }) => text.includes(pattern) || keywords.includes(keyword)),
    );
}
