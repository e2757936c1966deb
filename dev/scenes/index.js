// A scene is `{ place, facets, posters, start, walks }`, and may have a `smallObject` for photogrammetry. A scene from
// a file has a `mesh` in place of facets. A world map is recognised in any scene of the same `place`.
import { flat } from "./flat.js";
import { pile, pileLater } from "./pile.js";
import { room } from "./room.js";
import { site } from "./site.js";
import { smallObject } from "./smallObject.js";
import { stairs } from "./stairs.js";
import { yard } from "./yard.js";

export const SCENES = { room, flat, yard, pile, pileLater, site, stairs, smallObject };
