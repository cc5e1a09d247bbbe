import type { Attempt } from '@/domain/types';

/** Groups by the phone's local date, and keeps the order of `attempts`. */
export function groupAttemptsByDay(attempts: Attempt[]): Attempt[][] {
  const attemptsByDay = new Map<string, Attempt[]>();
  for (const attempt of attempts) {
    const day = new Date(attempt.createdAt).toDateString();
    attemptsByDay.set(day, [...(attemptsByDay.get(day) ?? []), attempt]);
  }
  return [...attemptsByDay.values()];
}
