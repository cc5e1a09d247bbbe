import { escapeMarkup } from '@/canvas/renderers/svgMarkup';
import type { MoveStep } from '@/domain/moveSteps';
import { isHand } from '@/domain/pose';
import { truncateText } from '@/domain/text';
import { strings } from '@/strings';
import { capitalizeFirstLetter } from '@/strings/capitalizeFirstLetter';
import { describeMove, describeProtection, describeTechnique } from '@/strings/describeMove';
import { joinDetails } from '@/strings/joinDetails';

const MAX_CUE_LENGTH = 100;

interface Cue {
  markup: string;
  text: string;
  /** Cues with a lower rank are kept first. */
  rank: number;
}

export function estimateLineCount(text: string, lineLength: number): number {
  return text
    .split('\n')
    .reduce((count, line) => count + Math.max(1, Math.ceil(line.length / lineLength)), 0);
}

function createCues(step: MoveStep, fullText: string): Cue[] {
  const { sectionName, technique } = step.move;
  const cues: Cue[] = [];
  if (sectionName !== null) {
    const markup = `<li class="cue-section"><bdi>${escapeMarkup(sectionName)}</bdi></li>`;
    cues.push({ markup, text: sectionName, rank: 0 });
  }
  if (fullText) {
    const line = fullText.replace(/\s+/g, ' ');
    const text = line.length > MAX_CUE_LENGTH ? `${truncateText(line, MAX_CUE_LENGTH - 1)}…` : line;
    const markup = `<li><b>${step.moveIndex + 1}</b><span dir="auto">${escapeMarkup(text)}</span></li>`;
    cues.push({ markup, text, rank: technique === 'rest' || step.clip ? 1 : 2 });
  }
  return cues;
}

function describeClip({ clip }: MoveStep): string | null {
  return clip && capitalizeFirstLetter(`${clip.action} ${describeProtection(clip)}`);
}

function describeHandMove(step: MoveStep): string | null {
  return step.changedLimbs.some(isHand) ? describeMove(step) : describeClip(step);
}

/**
 * The sections, rests, clips, techniques and notes, as far as they fit in `maxLineCount`. With room
 * to spare, it also describes every move, or every hand move. Empty if there is no cue.
 */
export function buildCueMarkup(
  steps: MoveStep[],
  maxLineCount: number,
  lineLength: number,
): string {
  const countLines = (cues: Cue[]): number =>
    cues.reduce((count, { text }) => count + estimateLineCount(text, lineLength), 0);
  const listCues = (describeAction: (step: MoveStep) => string | null): Cue[] =>
    steps.flatMap((step) =>
      createCues(
        step,
        joinDetails([describeAction(step), describeTechnique(step), step.move.note.trim()]),
      ),
    );
  const fullerLists = [listCues((step) => describeMove(step)), listCues(describeHandMove)];
  const cues =
    fullerLists.find((list) => countLines(list) <= maxLineCount) ?? listCues(describeClip);

  const rankedCues = [...cues].sort((a, b) => a.rank - b.rank).slice(0, Math.max(0, maxLineCount));
  const keptCues = new Set(
    rankedCues.filter((_, index) => countLines(rankedCues.slice(0, index + 1)) <= maxLineCount),
  );
  if (keptCues.size === 0) return '';
  const { guide } = strings.exportScreen;
  const items = cues.filter((cue) => keptCues.has(cue)).map(({ markup }) => markup);
  const omittedCount = cues.length - keptCues.size;
  const remainder = omittedCount > 0 ? `<p><small>${guide.moreCues(omittedCount)}</small></p>` : '';
  return `<h2>${guide.cues}</h2><ul class="cues">${items.join('')}</ul>${remainder}`;
}
