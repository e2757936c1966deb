import { Component, useEffect } from "react";
import { useApp, useFormat } from "../state/hooks.js";
import { closeProject } from "../state/projects.js";
import { noteShownCaptures } from "../state/shownCaptures.js";
import FailedPage from "./FailedPage.js";

function CrashPage({ error, onRetry }) {
  const app = useApp();
  const { t } = useFormat();

  // The screens went without any navigation, so this does what going back to the start would have done.
  useEffect(() => {
    app.services.orientation.lockUpright();
    closeProject(app);
    noteShownCaptures(app, []);
  }, [app]);

  const message = { key: "common.unexpected", values: { detail: error.message } };
  return <FailedPage title={t("common.notDone")} message={message} onRetry={onRetry} />;
}

/**
 * In a release, an error in a render ends the app at once. Caught here it only closes the screens, which save their
 * scan and world map as they always do on leaving. Retry starts again from the projects.
 */
export default class CrashGuard extends Component {
  state = { error: null };

  static getDerivedStateFromError(error) {
    return { error };
  }

  render() {
    const { error } = this.state;
    return error ? <CrashPage error={error} onRetry={() => this.setState({ error: null })} /> : this.props.children;
  }
}
