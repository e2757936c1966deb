/** A job that maps a list, one item to a step. */
export function* mapInSteps(items, work) {
  const results = [];
  for (const item of items) {
    results.push(work(item));
    yield;
  }
  return results;
}
