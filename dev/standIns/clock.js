/** A clock that stands still until it is moved. */
export function createStillClock(startAt) {
  let now = startAt;
  return {
    now: () => now,
    advance(ms) {
      now += ms;
    },
  };
}

/** A clock that runs, and can be moved on. */
export function createRunningClock() {
  const ahead = createStillClock(0);
  return { now: () => Date.now() + ahead.now(), advance: ahead.advance };
}
