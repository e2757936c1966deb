/** Returns `enqueue(task)`, which runs async tasks one at a time, in order. A failed task stops no later one. */
export function createQueue() {
  let last = Promise.resolve();
  return function enqueue(task) {
    const result = last.then(task);
    last = result.catch(() => {});
    return result;
  };
}
