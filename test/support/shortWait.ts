/** Options of `waitFor` and `findBy` for a condition that holds sooner than their default 50 ms. */
export const SHORT_WAIT = { interval: 10 };
