import { isStorageFullError } from '@/domain/errors';
import { LimitError } from '@/domain/limits';
import { strings } from '@/strings';
import { getErrorMessage } from '@/strings/getErrorMessage';

import { BetaFileError, type BetaFileProblem } from './BetaFileError';

export interface ImportFailure {
  title: string;
  /** Names the cause. */
  message: string;
}

function describeProblem(problem: BetaFileProblem): string {
  if ('limitName' in problem) return strings.errors.byLimit[problem.limitName];
  if ('field' in problem) return strings.betaFile.fieldProblems[problem.code](problem.field);
  return strings.betaFile.fileProblems[problem.code];
}

export function describeImportFailure(error: unknown): ImportFailure {
  const betaFileStrings = strings.betaFile;
  if (isStorageFullError(error)) {
    return { title: getErrorMessage(error), message: betaFileStrings.freeSpace };
  }
  if (error instanceof LimitError) {
    return { title: strings.merge.doesNotFit, message: getErrorMessage(error) };
  }
  if (!(error instanceof BetaFileError)) {
    return {
      title: betaFileStrings.unreadableTitle,
      message: getErrorMessage(error, betaFileStrings.openFailed),
    };
  }
  const title =
    error.problem.code === 'versionTooNew'
      ? betaFileStrings.updateTitle
      : betaFileStrings.unreadableTitle;
  return { title, message: describeProblem(error.problem) };
}
