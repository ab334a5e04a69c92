/** Tracks pending promises, so that a shutdown can wait for them. */
export const createPromiseTracker = () => {
  const pendingPromises = new Set();
  return {
    trackPromise: (promise) => {
      pendingPromises.add(promise);
      return promise.finally(() => pendingPromises.delete(promise));
    },
    waitForAll: () => Promise.allSettled(pendingPromises),
  };
};
