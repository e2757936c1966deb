import { useEffect, useEffectEvent, useState } from "react";
import { messageOf } from "../state/failures.js";

/**
 * Calls `load()` again whenever `key` changes, and gives `{ value, failure, isCurrent }`.
 * The last outcome stays until the next has come, and is not current meanwhile.
 */
export function useLoaded(key, load) {
  const [outcome, setOutcome] = useState(null);
  const start = useEffectEvent(async () => load());

  useEffect(() => {
    let isWanted = true;
    start().then(
      (value) => isWanted && setOutcome({ key, value }),
      (error) => isWanted && setOutcome({ key, failure: messageOf(error) }),
    );
    return () => {
      isWanted = false;
    };
  }, [key]);

  return { value: outcome?.value, failure: outcome?.failure, isCurrent: outcome !== null && outcome.key === key };
}
