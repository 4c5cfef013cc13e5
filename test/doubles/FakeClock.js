/** A phone in UTC. It follows `Date.now`, and so Jest's fake timers. */
export class FakeClock {
  /** The error of the wall clock. It does not affect the monotonic clock. */
  skewMs = 0;

  getNowMs = () => Date.now() + this.skewMs;
  getMonotonicMs = () => Date.now();
  getLocalDate = (timeMs = this.getNowMs()) => new Date(timeMs).toISOString().slice(0, 10);
  getLocalTime = (timeMs = this.getNowMs()) => new Date(timeMs).toISOString().slice(11, 16);
}
