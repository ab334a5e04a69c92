/** Runs asynchronous tasks one at a time. A rejected task does not block the following ones. */
export const createTaskQueue = () => {
  let lastTask = Promise.resolve();
  return {
    /** Settles with the result of `task()`. */
    runTask: (task) => {
      const result = lastTask.then(task);
      lastTask = Promise.allSettled([result]);
      return result;
    },
    waitForTasks: () => lastTask,
  };
};
