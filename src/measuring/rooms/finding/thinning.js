const GOLDEN_SHARE = (Math.sqrt(5) - 1) / 2;

/** At most `count` items from all over a list. The steps are uneven, so as not to fall in with the rows of a mesh. */
export function thinned(items, count) {
  if (items.length <= count) return Array.from(items);
  const chosen = [];
  for (let index = 0; index < count; index++) {
    chosen.push(items[Math.floor(((index * GOLDEN_SHARE) % 1) * items.length)]);
  }
  return chosen;
}
