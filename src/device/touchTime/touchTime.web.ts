/** A busy page gets its touches late and in bunches, so the event's own time is the true one. */
export const getTouchTime = (): number => window.event?.timeStamp ?? performance.now();
