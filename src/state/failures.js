import { Cancelled } from "../utils/jobs.js";
import { Refusal } from "../utils/refusal.js";

/** The `{ key, values }` of the message that explains an error. */
export function messageOf(error) {
  if (error instanceof Refusal) return { key: error.key, values: error.values };
  console.error(error);
  return { key: "common.unexpected", values: { detail: error.message } };
}

export function reportFailure(app, error) {
  if (!(error instanceof Cancelled)) app.notice.setState({ message: messageOf(error) });
}

/** For work that no button waits for: a failure is still shown. */
export function inBackground(app, promise) {
  promise.catch((error) => reportFailure(app, error));
}

export function dismissNotice(app) {
  app.notice.setState({ message: null });
}
