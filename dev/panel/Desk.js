import { PHONE_SIZE } from "../sensor/createSimulator.js";

// Just over an 11-inch iPad on its side.
const LEAST_WIDTH = 1220;
const PANEL_SLOT_ID = "panel-slot";

export const hasRoomForDesk = () => window.innerWidth >= LEAST_WIDTH;

/** Where the app in the frame puts its panel, or null when it has the window to itself. */
export const panelSlotOnDesk = () => window.parent.document.getElementById(PANEL_SLOT_ID);

/** Loads the preview again in a frame, so that the app's window and its modals are the size of a phone's. */
export default function Desk() {
  return (
    <div className="desk">
      <iframe title="Tumstock" src={window.location.href} {...PHONE_SIZE} />
      <div id={PANEL_SLOT_ID} />
    </div>
  );
}
