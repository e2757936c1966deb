import { Cancelled } from "./jobs.js";
import { Refusal } from "./refusal.js";

/** Gives what `work` does. A failure that has no message of its own gets the one named `key`. */
export async function orRefuse(key, work) {
  try {
    return await work();
  } catch (error) {
    if (error instanceof Refusal || error instanceof Cancelled) throw error;
    throw new Refusal(key, {}, { cause: error });
  }
}
