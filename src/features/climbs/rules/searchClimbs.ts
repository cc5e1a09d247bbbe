import type { ClimbSummary } from '@/domain/types';
import { strings } from '@/strings';

/** Letters that Unicode does not decompose into a base letter and an accent. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  '’': "'",
};

export interface SearchEntry {
  summary: ClimbSummary;
  searchText: string;
}

function normalizeText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[øłđıßæœ’]/g, (letter) => LETTER_REPLACEMENTS[letter]);
}

export function buildSearchIndex(summaries: ClimbSummary[]): SearchEntry[] {
  return summaries.map((summary) => {
    const { name, location, grade, discipline } = summary;
    return {
      summary,
      searchText: normalizeText(
        `${name} ${location} ${grade} ${strings.climbing.disciplines[discipline]}`,
      ),
    };
  });
}

/** The climbs that contain every word of `query`, ignoring case and accents. */
export function searchClimbs(searchIndex: SearchEntry[], query: string): ClimbSummary[] {
  const words = normalizeText(query).split(/\s+/);
  return searchIndex
    .filter(({ searchText }) => words.every((word) => searchText.includes(word)))
    .map(({ summary }) => summary);
}
