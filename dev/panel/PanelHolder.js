import { useEffect, useState } from "react";
import { createPortal } from "react-dom";
import { panelSlotOnDesk } from "./Desk.js";
import { steerByKeys } from "./moves.js";
import Panel from "./Panel.js";

/** Puts the panel beside the app where there is room, and otherwise behind a handle. */
export default function PanelHolder({ simulator }) {
  const [isOpen, setIsOpen] = useState(false);
  useEffect(() => steerByKeys(simulator), [simulator]);

  const slot = panelSlotOnDesk();
  if (slot) return createPortal(<Panel simulator={simulator} />, slot);
  return createPortal(
    <div className="drawer">
      {isOpen && <Panel simulator={simulator} />}
      <button className="handle" aria-label="Simulator" aria-expanded={isOpen} onClick={() => setIsOpen(!isOpen)} />
    </div>,
    document.body,
  );
}
