import { editCapture } from "../../src/state/records.js";
import { recordOfRooms } from "./plans.js";
import { appWithCapture } from "./testApp.js";

/** An app whose capture holds the finished rooms, as recordOfRooms takes them. */
export async function appWithRooms(roomsByName, markers) {
  const context = await appWithCapture("room");
  await editCapture(context.app, context.captureId, (change) => {
    for (const [table, rows] of Object.entries(recordOfRooms(roomsByName, markers))) {
      for (const row of rows) change.insert(table, row);
    }
    change.update("captures", context.captureId, { status: "ready" });
  });
  return context;
}
