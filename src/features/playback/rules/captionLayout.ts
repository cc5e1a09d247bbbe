import type { MoveStep } from '@/domain/moveSteps';
import { describeMove } from '@/strings/describeMove';
import { typography } from '@/theme/tokens';

/** From the largest to the smallest. */
const DESCRIPTION_VARIANTS = ['display', 'title', 'heading'] as const;
const PREFERRED_LINE_COUNT = 2;

// In multiples of the font size. The width allows for the space that wrapping leaves.
const CHARACTER_WIDTH = 0.52;
const LINE_HEIGHT = 1.32;

// In points.
const METADATA_ROW_HEIGHT = 32;
const METADATA_WIDTHS = { moveNumber: 115, limb: 32, section: 54, technique: 115 };

type DescriptionVariant = (typeof DESCRIPTION_VARIANTS)[number];

function estimateLineCount(text: string, variant: DescriptionVariant, width: number): number {
  return Math.ceil((text.length * CHARACTER_WIDTH * typography[variant].fontSize) / width);
}

function getLineHeight(variant: DescriptionVariant): number {
  return LINE_HEIGHT * typography[variant].fontSize;
}

/** A long description gets smaller text. `width` is in points, divided by the font scale. */
export function getDescriptionVariant(description: string, width: number): DescriptionVariant {
  return (
    DESCRIPTION_VARIANTS.find(
      (variant) => estimateLineCount(description, variant, width) <= PREFERRED_LINE_COUNT,
    ) ?? 'heading'
  );
}

/** The height that shows the whole description and the first lines of the note, at font scale 1. */
export function estimateCaptionHeight(step: MoveStep, width: number): number {
  const { move, changedLimbs, sectionName } = step;
  const metadataWidth =
    METADATA_WIDTHS.moveNumber +
    METADATA_WIDTHS.limb * changedLimbs.length +
    (sectionName === null ? 0 : METADATA_WIDTHS.section) +
    (move.technique ? METADATA_WIDTHS.technique : 0);
  const description = describeMove(step);
  const variant = getDescriptionVariant(description, width);
  const noteLineCount = Math.min(
    estimateLineCount(move.note, 'heading', width),
    PREFERRED_LINE_COUNT,
  );
  return (
    Math.ceil(metadataWidth / width) * METADATA_ROW_HEIGHT +
    estimateLineCount(description, variant, width) * getLineHeight(variant) +
    noteLineCount * getLineHeight('heading')
  );
}
