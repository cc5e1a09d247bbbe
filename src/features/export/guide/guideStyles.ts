import { isHand } from '@/domain/pose';
import { LIMBS } from '@/domain/types';
import type { PageLayout, PrintFonts } from '@/services/Printer';
import { lightColors as colors, limbColors, wallColors } from '@/theme/colors';

const LIMB_STYLES = LIMBS.map(
  (limb) => `
  .${limb} { border-radius: ${isHand(limb) ? '50%' : '24%'} }
  .changed .${limb} { background: ${limbColors[limb]} }`,
).join('');

// Widths are percentages and no height is fixed, since iOS and Android scale a page differently.
const LAYOUT_STYLES = `
  * { box-sizing: border-box; margin: 0; padding: 0 }
  html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none }
  body { font: 11pt/1.3 Assistant, sans-serif; color: ${colors.text}; overflow-wrap: anywhere; font-variant-ligatures: none }
  ul { list-style: none }
  small { font-size: 10pt; font-weight: 400; color: ${colors.mutedText} }
  .definitions { position: absolute; width: 0; height: 0 }
  .wall { display: block; width: 100%; border-radius: 8pt; background: ${wallColors.background}; font-weight: 700 }

  header { display: flex; align-items: flex-start; gap: 16pt; padding-bottom: 10pt; border-bottom: 2pt solid ${colors.accent} }
  .title { flex: 1; min-width: 0 }
  .title p { font-size: 12pt; color: ${colors.mutedText} }
  h1 { font-size: 26pt; line-height: 1.2 }
  .grade { display: inline-block; padding: 2pt 9pt; margin-left: 4pt; border-radius: 7pt; font-size: 15pt; vertical-align: 3pt; color: ${colors.onSelected}; background: ${colors.gradeBadge} }
  .brand { display: flex; align-items: center; gap: 4pt; margin-top: 8pt; font-weight: 700; white-space: nowrap }
  .brand svg { width: 16pt; height: 16pt }

  .summary { display: flow-root; padding: 14pt 0 8pt }
  .overview { float: left; width: 60%; margin: 0 3% 6pt 0; break-inside: avoid }
  .wide .overview { float: none; width: 100% }
  .wide .limb { width: 25% }
  .summary h2 { margin: 12pt 0 2pt; font-size: 13pt; color: ${colors.accentText}; break-after: avoid }
  .summary h2:first-of-type { margin-top: 0 }
  .notes { white-space: pre-line }

  article { break-inside: avoid }
  .section { padding: 8pt 0 3pt; font-size: 16pt; border-bottom: 2pt solid ${colors.text} }
  .move { display: flex; align-items: flex-start; padding: 6pt 0; border-top: 0.75pt solid ${colors.border} }
  .snapshot { width: 34.5%; margin-right: 3% }
  .details { flex: 1; min-width: 0 }
  .number { font-size: 12pt; font-weight: 700; color: ${colors.accentText} }
  .technique { padding: 0 7pt; margin-left: 4pt; border: 1pt solid; border-radius: 9pt; font-size: 10pt; color: ${colors.text} }
  h3 { font-size: 17pt; line-height: 1.2 }
  .note { padding-left: 7pt; border-left: 2pt solid ${colors.accent} }

  .limbs { display: flex; flex-wrap: wrap; margin: 4pt 0 }
  .limb { display: flex; align-items: center; gap: 5pt; width: 50%; padding: 2pt 4pt 2pt 0; color: ${colors.mutedText} }
  .changed { font-weight: 700; color: ${colors.text} }
  .marker { flex: none; width: 18pt; height: 18pt; border: 0.75pt solid; font-size: 8.5pt; font-weight: 700; line-height: 16.5pt; text-align: center }`;

function buildFontFace(weight: number, base64: string): string {
  return `@font-face { font-family: Assistant; font-weight: ${weight}; src: url(data:font/ttf;base64,${base64}) }`;
}

export function buildGuideStyles({ width, height, margin }: PageLayout, fonts: PrintFonts): string {
  return [
    `@page { size: ${width}pt ${height}pt; margin: ${margin}pt }`,
    buildFontFace(400, fonts.regular),
    buildFontFace(700, fonts.bold),
    LAYOUT_STYLES,
    LIMB_STYLES,
  ].join('\n');
}
