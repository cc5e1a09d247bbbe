import { Ewbank, French, type GradeScale, UIAA, VScale, YosemiteDecimal } from '@openbeta/sandbag';

import { getSortKey, normalizeText } from './normalizeText';

/** The first that reads a grade scores it. Font grades have the spelling and scores of French ones. */
const SCALES = [VScale, YosemiteDecimal, French, UIAA, Ewbank];
/** The name of a scale, as in "Font 7A", or a protection rating, as in "5.10a R". */
const AFFIX_PATTERN = /^(font|fb|f|uiaa)\s*(?=\d)|\s*(pg-?13|pg|g|r|x|r\/x)$/g;
/** Above every score. */
const UNREADABLE_SCORE = 999;

/** The sum of the two ends of the grade's score range; null if `scale` lacks the grade. */
function findScore(scale: GradeScale, grade: string): number | null {
  if (!scale.isType(grade)) return null;
  try {
    const range = scale.getScore(grade);
    return typeof range === 'number' ? null : range[0] + range[1];
  } catch (error) {
    // sandbag reads past its table for a slash grade at the top of a scale, such as "9c+/9c+".
    if (error instanceof TypeError) return null;
    throw error;
  }
}

/** Keys compare with `<` by difficulty. Unreadable grades follow in natural order, then no grade. */
export function getGradeSortKey(grade: string): string {
  const bareGrade = normalizeText(grade).trim().replace(AFFIX_PATTERN, '');
  const score = SCALES.map((scale) => findScore(scale, bareGrade)).find(
    (result) => result !== null,
  );
  return getSortKey(
    grade.trim() ? `${score ?? UNREADABLE_SCORE} ${grade}` : `${UNREADABLE_SCORE + 1}`,
  );
}
