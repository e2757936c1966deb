import { messageOf } from "../failures.js";

/** Stands in a report for a part that could not be made, so that a lost file does not keep the rest from being shared. */
export function failureSection(error, { t }) {
  const { key, values } = messageOf(error);
  return { title: t("storage.leftOut"), notes: [t(key, values)] };
}
