/** Returns one function that calls every function in `cleanups`. */
export const combineCleanups = (cleanups) => () => cleanups.forEach((cleanup) => cleanup());
