import { useState } from "react";
import { pause } from "../../src/utils/jobs.js";

const POSE_MS = 150;

export default function WalkButtons({ simulator, names }) {
  const [playing, setPlaying] = useState(null);

  async function play(name) {
    setPlaying(name);
    await simulator.walk(name, () => pause(POSE_MS));
    setPlaying(null);
  }

  return (
    <div className="row">
      {names.map((name) => (
        <button key={name} aria-pressed={name === playing} disabled={playing !== null} onClick={() => play(name)}>
          {name}
        </button>
      ))}
    </div>
  );
}
