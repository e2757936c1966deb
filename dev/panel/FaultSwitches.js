import { useState } from "react";

const SWITCHES = {
  noLidar: "No LiDAR",
  permissionDenied: "Permission denied",
  trackingLost: "Tracking lost",
  interrupted: "Interrupted",
  relocalisingFails: "Relocalising fails",
  lowStorage: "Low storage",
  drift: "Drift",
  noPhotogrammetry: "No photogrammetry",
  buildFails: "Build fails",
};
const THERMAL_STATES = { nominal: "Cool", serious: "Hot", critical: "Overheating" };

export default function FaultSwitches({ simulator }) {
  const [faults, setFaults] = useState(simulator.state().faults);

  function set(name, value) {
    simulator.setFaults({ [name]: value });
    setFaults(simulator.state().faults);
  }

  return (
    <>
      <div className="switches">
        {Object.entries(SWITCHES).map(([name, label]) => (
          <label key={name}>
            <input type="checkbox" checked={faults[name]} onChange={({ target }) => set(name, target.checked)} />{" "}
            {label}
          </label>
        ))}
      </div>
      <div className="row">
        <select aria-label="Heat" value={faults.thermal} onChange={({ target }) => set("thermal", target.value)}>
          {Object.entries(THERMAL_STATES).map(([state, label]) => (
            <option key={state} value={state}>
              {label}
            </option>
          ))}
        </select>
        <button onClick={simulator.jumpPose}>Pose jump</button>
      </div>
    </>
  );
}
