import type { Clip } from '@/domain/clips';
import type { MovePhrase } from '@/domain/movePhrases';
import type { MoveStep } from '@/domain/moveSteps';
import type { Hold } from '@/domain/types';

import { capitalizeFirstLetter } from './capitalizeFirstLetter';
import { climbing } from './climbing';

export interface DescriptionOptions {
  /** Omits hold labels and protection notes. */
  omitUserText?: boolean;
}

function appendUserText(
  text: string,
  userText: string,
  { omitUserText }: DescriptionOptions,
): string {
  return userText.trim() && !omitUserText ? `${text} (${userText.trim()})` : text;
}

/** "crimp (the tooth)" */
export function describeHold(hold: Hold, options: DescriptionOptions = {}): string {
  const typeName = hold.type ? climbing.holdTypes[hold.type] : climbing.untypedHold;
  return appendUserText(typeName.toLowerCase(), hold.label, options);
}

/** "bolt 3" or "cam (0.5 purple)" */
export function describeProtection(
  { protection, clipNumber }: Clip,
  options: DescriptionOptions = {},
): string {
  const kindName = climbing.protectionKinds[protection.kind].toLowerCase();
  const name = clipNumber === null ? kindName : `${kindName} ${clipNumber}`;
  return appendUserText(name, protection.note, options);
}

function describePhrase(phrase: MovePhrase, options: DescriptionOptions): string {
  if (phrase.kind === 'start') return climbing.start;
  if (phrase.kind === 'clip') {
    return `${phrase.clip.action} ${describeProtection(phrase.clip, options)}`;
  }

  const limbName = climbing.limbs[phrase.limb].toLowerCase();
  if (phrase.kind === 'release') return `${limbName} lets go`;
  if (phrase.kind === 'match') return `match ${limbName}`;

  const { hold } = phrase;
  const direction = phrase.directions.join(' and ');
  const words = phrase.kind === 'bump' ? ['bump', limbName] : [limbName];
  // A bump goes up unless it says otherwise.
  if (direction && (phrase.kind === 'reach' || direction !== 'up')) words.push(direction);
  if (hold?.type) words.push(`to ${climbing.holdTypes[hold.type].toLowerCase()}`);
  else if (!direction) words.push(hold ? 'to a hold' : 'to the wall');
  return appendUserText(words.join(' '), hold?.label ?? '', options);
}

/** The one description of a move. */
export function describeMove(step: MoveStep, options: DescriptionOptions = {}): string {
  const clauses = step.listPhrases().map((phrase) => describePhrase(phrase, options));
  return capitalizeFirstLetter(clauses.join(', ') || 'stay in position');
}

/** Empty if the move has no technique. */
export function describeTechnique({ move }: MoveStep): string {
  return move.technique ? climbing.techniques[move.technique] : '';
}
