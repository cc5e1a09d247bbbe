import type { Discipline } from '@/domain/types';

import { climbing } from './climbing';

/** "Boulder, 8 Jan" */
export function getDefaultClimbName(discipline: Discipline, date: Date): string {
  return `${climbing.disciplines[discipline]}, ${date.toLocaleDateString('en-GB', { day: 'numeric', month: 'short' })}`;
}
