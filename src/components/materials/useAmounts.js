import { useCallback } from "react";
import { useFormat } from "../../state/hooks.js";
import { amountsOf } from "../../state/materials/estimates.js";
import { useJobResult } from "../useJobResult.js";

/** All that an estimate can start from in a capture. Null until that is worked out. */
export function useAmounts(record) {
  const format = useFormat();
  return useJobResult(useCallback(() => amountsOf(record, format), [record, format]));
}
