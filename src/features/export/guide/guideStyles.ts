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
  body { font: 10pt/1.3 Assistant, sans-serif; color: ${colors.text}; overflow-wrap: anywhere; font-variant-ligatures: none }
  ul { list-style: none }
  small { font-size: 9pt; font-weight: 400; color: ${colors.mutedText} }
  .definitions { position: absolute; width: 0; height: 0 }
  .wall { display: block; width: 100%; border-radius: 6pt; background: ${wallColors.background}; font-weight: 700 }

  header { display: flex; align-items: center; gap: 16pt; padding: 9pt 14pt; border-radius: 6pt; color: ${colors.onHeader}; background: ${colors.header} }
  .title { flex: 1; min-width: 0 }
  .title p { font-size: 11pt; color: ${colors.onHeaderMuted}; white-space: nowrap; overflow: hidden; text-overflow: ellipsis }
  h1 { font-size: 23pt; line-height: 1.2 }
  h1.long { font-size: 14pt }
  .grade { display: inline-block; padding: 1pt 8pt; margin-left: 4pt; border-radius: 6pt; font-size: 13pt; vertical-align: 12%; background: ${colors.gradeBadge} }
  .brand { display: flex; align-items: center; gap: 4pt; font-weight: 700; white-space: nowrap }
  .brand svg { width: 16pt; height: 16pt }

  .summary { padding-top: 10pt; page-break-after: always }
  .tall { display: flex; align-items: flex-start }
  .tall .topo { width: 61%; margin-right: 3% }
  .tall .facts { flex: 1; min-width: 0; margin-top: -9pt }
  .legend { display: flex; flex-wrap: wrap; padding-top: 4pt; font-size: 9pt }
  .legend li { display: flex; align-items: center; margin-right: 9pt }
  .legend svg { width: 9pt; height: 9pt; margin-right: 3pt }
  .facts h2 { margin: 8pt 0 2pt; font-size: 12pt; color: ${colors.accentText}; break-after: avoid }
  .cues li { display: flex }
  .cues b { flex: none; width: 19pt }
  .cue-section { font-weight: 700; border-bottom: 0.75pt solid ${colors.text} }
  .notes { white-space: pre-line }

  article { break-inside: avoid }
  .section { padding: 1pt 8pt; margin-bottom: 3pt; border-radius: 4pt; font-size: 11pt; color: ${colors.onHeader}; background: ${colors.header} }
  .section small { color: ${colors.onHeaderMuted} }
  .move { display: flex; align-items: center; margin-bottom: 3pt; border-radius: 6pt; background: ${colors.page} }
  .snapshot { width: 20%; margin-right: 2% }
  .details { flex: 1; min-width: 0; padding: 2pt 8pt 2pt 0 }
  .number { font-weight: 700; color: ${colors.accentText} }
  .technique { padding: 0 6pt; margin-left: 4pt; border-radius: 9pt; font-size: 9pt; color: ${colors.onPrimary}; background: ${colors.primary} }
  h3 { font-size: 13pt; line-height: 1.2 }
  .note { padding-left: 6pt; border-left: 2pt solid ${colors.accent}; line-height: 1.15 }

  .limbs { width: 25%; padding: 2pt 4pt 2pt 0 }
  .limb { display: flex; align-items: center; gap: 4pt; padding: 1pt 0; font-size: 9pt; line-height: 1; color: ${colors.mutedText} }
  .changed { font-weight: 700; color: ${colors.text} }
  .marker { flex: none; width: 14pt; height: 14pt; border: 0.75pt solid; font-size: 7pt; font-weight: 700; line-height: 12.5pt; text-align: center }`;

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
