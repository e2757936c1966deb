import { planOf } from "../../src/measuring/plans/plan.js";
import { asScanned } from "../../src/measuring/rooms/elements.js";
import { elementRowsOf } from "../../src/measuring/rooms/roomRows.js";
import { finishJob } from "../../src/utils/jobs.js";
import { rectangularRoom } from "./rooms.js";

/** The rows of a room capture, from the rooms of rooms.js by name. A room's id is its name. */
export function recordOfRooms(roomsByName, markers = []) {
  const rooms = Object.entries(roomsByName).map(([name, room], roomIndex) => ({
    ...(room.walls[0].scanned ? room : asScanned(room)),
    id: name,
    name,
    roomIndex,
    anchorPoint: [0, 0, 0],
  }));
  return {
    rooms: rooms.map(({ walls, openings, ceilings, ...row }) => row),
    roomElements: rooms.flatMap(elementRowsOf),
    markers: markers.map((marker, index) => ({ number: index + 1, label: "", run: null, ...marker })),
  };
}

export const planOfRooms = (roomsByName, markers) => finishJob(planOf(recordOfRooms(roomsByName, markers)));

/** Two rooms of 4 × 3 m side by side, with one door in the wall between them. Each may see that door differently. */
export function twoRooms({ wallM = 0.12, fromHall = {}, fromKitchen = {} } = {}) {
  return {
    Hall: rectangularRoom({ doors: [{ wall: 1, offsetM: 0.5, ...fromHall }] }),
    Kitchen: rectangularRoom({ origin: [4 + wallM, 0], doors: [{ wall: 3, offsetM: 1.6, ...fromKitchen }] }),
  };
}

/** A saved room in which the user has typed these sizes for the first opening. */
export function withCorrectedOpening(room, sizes) {
  const saved = asScanned(room);
  const [first, ...others] = saved.openings;
  return { ...saved, openings: [{ ...first, ...sizes, corrections: Object.keys(sizes) }, ...others] };
}
