// A choice is `{ name }` for a built-in scene, or `{ name, bytes }` for a PLY file. It is kept over a reload, so that a
// saved capture finds its place again.
import { SCENES } from "../scenes/index.js";
import { sceneOfPly } from "../scenes/plyScene.js";
import { bytesOf } from "../standIns/blobs.js";

const KEY = "/choice";
const openCache = () => caches.open("scene");

export function sceneOf({ name, bytes }) {
  return { ...(name in SCENES ? SCENES[name]() : sceneOfPly(name, bytes)), name };
}

export async function rememberChoice({ name, bytes }) {
  const cache = await openCache();
  await cache.put(KEY, new Response(bytes, { headers: { name: encodeURIComponent(name) } }));
}

export async function recallChoice() {
  const saved = await (await openCache()).match(KEY);
  if (!saved) return { name: "room" };
  return { name: decodeURIComponent(saved.headers.get("name")), bytes: await bytesOf(saved) };
}
