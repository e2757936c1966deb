import { editCapture } from "../records.js";

export function labelItem(app, captureId, item, label) {
  return editCapture(app, captureId, (change) => change.update(item.table, item.id, { label }));
}

export async function deleteItem(app, captureId, space, item) {
  await editCapture(app, captureId, (change) => change.remove(item.table, item.id));
  await space.unpin(item);
}
