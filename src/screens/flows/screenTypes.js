import PermissionScreen from "../PermissionScreen.js";

// The stack's back swipe covers the whole screen, and would fight the drags of a loupe, a plan or a model.
const NO_BACK_SWIPE = { gestureEnabled: false };

const behindPermission = ({ children }) => <PermissionScreen>{children}</PermissionScreen>;

export const pageScreen = (component) => ({ component });

export const arScreen = (component) => ({ component, options: NO_BACK_SWIPE, layout: behindPermission });

/** A plan or a model, which turns with the device. */
export const turningScreen = (component) => ({ component, options: NO_BACK_SWIPE, turns: true });
