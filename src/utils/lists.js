import { range } from "d3-array";

const GOLDEN_SHARE = (Math.sqrt(5) - 1) / 2;

/** At most `count` rising indices below `length`. The steps vary, so that they cannot fall in with a mesh's rows. */
export function spreadIndices(length, count) {
  if (length <= count) return range(length);
  const step = length / count;
  return range(count).map((index) => Math.floor(index * step + ((index * GOLDEN_SHARE) % 1) * (step - 1) + 0.5));
}

/** At most `count` items from all over a list, in their order. */
export const thinOut = (items, count) => spreadIndices(items.length, count).map((index) => items[index]);

/** Every two items once, as `[earlier, later]`. Pairs from the start of the list come first. */
export const pairsAmong = (items) =>
  items.flatMap((later, index) => items.slice(0, index).map((earlier) => [earlier, later]));

/** Splits a list into runs of neighbours, in which each item passes `belongsWith(firstOfRun, item)`. */
export function splitIntoRuns(items, belongsWith) {
  const runs = [];
  for (const item of items) {
    if (runs.length > 0 && belongsWith(runs.at(-1)[0], item)) runs.at(-1).push(item);
    else runs.push([item]);
  }
  return runs;
}
