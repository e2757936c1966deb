import { useState } from "react";
import { SCENES } from "../scenes/index.js";
import { bytesOf } from "../standIns/blobs.js";
import { rememberChoice, sceneOf } from "./sceneChoice.js";

export default function ScenePicker({ name, onPick }) {
  const [unreadName, setUnreadName] = useState(null);

  async function pick(choice) {
    const scene = sceneOf(choice);
    await rememberChoice(choice);
    setUnreadName(null);
    onPick(scene);
  }

  async function open({ target }) {
    const [file] = target.files;
    const bytes = await bytesOf(file);
    // Otherwise the same file could not be opened twice.
    target.value = "";
    await pick({ name: file.name, bytes }).catch(() => setUnreadName(file.name));
  }

  return (
    <div className="row">
      <select aria-label="Scene" value={name} onChange={({ target }) => pick({ name: target.value })}>
        {[...new Set([...Object.keys(SCENES), name])].map((option) => (
          <option key={option}>{option}</option>
        ))}
      </select>
      <label className="file">
        Open a PLY file
        <input type="file" accept=".ply" onChange={open} />
      </label>
      {unreadName && <p role="alert">{unreadName} is not a binary PLY of triangles, or of points with normals.</p>}
    </div>
  );
}
