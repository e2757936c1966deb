import { useState } from "react";
import { useLoaded } from "../useLoaded.js";

/** Does `action()` at first, whenever `key` changes, and on `retry()`. `failure` is the message of its last failure. */
export function useAttempt(key, action) {
  const [retries, setRetries] = useState(0);
  const { failure } = useLoaded(`${key} ${retries}`, action);
  return { failure, retry: () => setRetries(retries + 1) };
}
