import { randomLcg, randomNormal } from "d3-random";

/** Repeatable random numbers: `between(least, most)`, and `noise(deviation)` around 0. */
export function seededRandom(seed) {
  const source = randomLcg(seed);
  // Neighbouring seeds start with nearly the same number, so the first two are thrown away.
  source();
  source();
  const normal = randomNormal.source(source)();
  return {
    between: (least, most) => least + (most - least) * source(),
    noise: (deviation) => deviation * normal(),
  };
}
