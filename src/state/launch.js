import { settleCapture } from "./captures.js";
import { reportFailure } from "./failures.js";
import { loadProjectCards } from "./projects.js";

/** Rejects if the projects cannot be opened, and then nothing stored has been touched. */
export async function launch(app) {
  await app.settings.persist.rehydrate();
  await app.store.open();
  for (const status of ["capturing", "processing"]) {
    for (const { id } of await app.store.select("captures", "status", status)) {
      // On a full disk the app must still open, or nothing could be deleted to make room.
      await settleCapture(app, id).catch((error) => reportFailure(app, error));
    }
  }
  await loadProjectCards(app);
}
