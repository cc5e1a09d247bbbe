import type { PageLayout } from '@/services/Printer';

const A4: PageLayout = { width: 595, height: 842, margin: 36 };
const LETTER: PageLayout = { width: 612, height: 792, margin: 36 };

const LETTER_REGION_CODES = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

export function getPageLayout(regionCode: string | null): PageLayout {
  return regionCode && LETTER_REGION_CODES.includes(regionCode) ? LETTER : A4;
}
