import { useState } from "react";
import FaultSwitches from "./FaultSwitches.js";
import { makeMove, MOVES } from "./moves.js";
import ScenePicker from "./ScenePicker.js";
import WalkButtons from "./WalkButtons.js";

export default function Panel({ simulator }) {
  const [scene, setScene] = useState(simulator.state().scene);

  function enter(newScene) {
    simulator.setScene(newScene);
    setScene(newScene);
  }

  return (
    <aside className="panel">
      <h1>Simulated sensor</h1>
      <h2>Scene</h2>
      <ScenePicker name={scene.name} onPick={enter} />
      <h2>Move and look</h2>
      <div className="keys">
        {MOVES.map((move) => (
          <button
            key={move.code}
            title={move.label}
            aria-label={move.label}
            style={{ gridArea: move.code }}
            onClick={(event) => makeMove(simulator, move, event.shiftKey)}
          >
            {move.cap}
          </button>
        ))}
      </div>
      <p>The keyboard does the same. Hold Shift for fine steps.</p>
      <h2>Play a walk</h2>
      <WalkButtons simulator={simulator} names={Object.keys(scene.walks)} />
      <h2>Faults</h2>
      <FaultSwitches simulator={simulator} />
    </aside>
  );
}
