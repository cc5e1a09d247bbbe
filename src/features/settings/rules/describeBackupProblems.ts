import type { BackupResult } from '@/features/beta-file';
import { strings } from '@/strings';
import { getErrorMessage } from '@/strings/getErrorMessage';

/** One line for each outcome and cause, with the names of its climbs. */
export function describeBackupProblems(results: BackupResult[]): string[] {
  const { backupProblems, unknownBackupCause, backupProblemClimbs } = strings.settings;
  const namesByProblem = new Map<string, string[]>();
  for (const result of results) {
    if (result.status === 'saved') continue;
    const problem = backupProblems[result.status](
      getErrorMessage(result.error, unknownBackupCause),
    );
    namesByProblem.set(problem, [...(namesByProblem.get(problem) ?? []), result.climbName]);
  }
  return Array.from(namesByProblem, ([problem, names]) => backupProblemClimbs(problem, names));
}
