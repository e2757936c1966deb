// A scene is `{ place, facets, posters, start, walks }`, and may have a `smallObject` for photogrammetry. A scene from
// a file has a `mesh` in place of facets. A world map is recognised in any scene of the same `place`.
import { room } from "./room.js";

export const SCENES = { room };
