/** Returns `enqueue(task)`, which starts each task after the previous one has settled. */
export function createTaskQueue() {
  let previousResult = Promise.resolve();

  return function enqueue(task) {
    previousResult = previousResult.then(task, task);
    return previousResult;
  };
}
