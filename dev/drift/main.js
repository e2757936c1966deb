// npm run drift
// Stakes out a slab in the simulated yard with drift switched on, and prints how far the pegs are from the true corners.
import { simulateDrift } from "./simulateDrift.js";

const SEED_COUNT = 50;

for (const corrects of [false, true]) {
  const rmsMm = 1000 * (await simulateDrift(SEED_COUNT, { corrects }));
  console.log(`${corrects ? "With" : "Without"} corrections: ${rmsMm.toFixed(0)} mm RMS over ${SEED_COUNT} slabs`);
}
