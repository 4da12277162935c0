const underWay = new Set();

/** Counts what the phone has done and drawn, so that a test can tell when it has come to rest. */
export const activity = { count: 0 };

/** Marks work that takes real time. The phone's clock stands still until it is done. */
export function realWork(promise) {
  const done = Promise.allSettled([promise]).then(() => {
    underWay.delete(done);
    activity.count++;
  });
  underWay.add(done);
  return promise;
}

export const isWorking = () => underWay.size > 0;

export const someWorkDone = () => (isWorking() ? Promise.race(underWay) : undefined);
