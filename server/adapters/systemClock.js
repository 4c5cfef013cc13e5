export const systemClock = { getNowMs: () => Date.now() };
