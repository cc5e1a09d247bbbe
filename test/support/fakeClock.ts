/** A clock whose time passes only in `advanceTime`. */
export function createFakeClock(initialDate = new Date('2027-01-08T12:00:00')) {
  let timeMs = initialDate.getTime();
  const timers = new Set<{ callback: () => void; dueTimeMs: number }>();

  return {
    getDate: () => new Date(timeMs),

    startTimer(callback: () => void, delayMs: number) {
      const timer = { callback, dueTimeMs: timeMs + delayMs };
      timers.add(timer);
      return () => void timers.delete(timer);
    },

    advanceTime(durationMs: number) {
      timeMs += durationMs;
      for (const timer of [...timers]) {
        if (timer.dueTimeMs <= timeMs && timers.delete(timer)) timer.callback();
      }
    },
  };
}
