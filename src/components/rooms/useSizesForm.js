import { useNumberForm } from "../forms/useNumberForm.js";
import { SIZE_RULES } from "./elementSizes.js";

/** A number form for the sizes with these `names`. Its `typedSizes` are the corrections to make. */
export function useSizesForm(names, sizes) {
  const form = useNumberForm(Object.fromEntries(names.map((name) => [name, SIZE_RULES[name]])), sizes);
  const typedSizes = Object.fromEntries(names.filter(form.wasTyped).map((name) => [name, form.values[name]]));
  return { ...form, names, typedSizes };
}
