import { sum } from "d3-array";
import { ceilingAreaM2, skirtingLengthM, wallAreaM2 } from "../../measuring/materials/roomSurfaces.js";
import { withSharedSizes } from "../../measuring/plans/sharedOpenings.js";
import { soffitEdgesOf } from "../../measuring/rooms/ceilings.js";
import { elementsOf } from "../../measuring/rooms/elements.js";
import { floorAreaM2, solidWallsOf } from "../../measuring/rooms/room.js";
import { roomsOf } from "../../measuring/rooms/roomRows.js";

const soffitFacesM2 = (room) => sum(soffitEdgesOf(room), ({ lengthM, stepM }) => lengthM * stepM);
const wallsAndCeilings = (room) => [...solidWallsOf(room), ...room.ceilings];

const SURFACES = {
  walls: { material: "paint", quantity: "area", sizeOf: wallAreaM2, restsOn: elementsOf },
  ceilings: { material: "paint", quantity: "area", sizeOf: ceilingAreaM2, restsOn: wallsAndCeilings },
  soffitFaces: { material: "paint", quantity: "area", sizeOf: soffitFacesM2, restsOn: wallsAndCeilings },
  floors: { material: "flooring", quantity: "area", sizeOf: floorAreaM2, restsOn: solidWallsOf },
  skirting: { material: "skirting", quantity: "length", sizeOf: skirtingLengthM, restsOn: solidWallsOf },
};

/** A job: what Materials can start from in a room capture. */
export function* roomAmounts(record, { t }) {
  const rooms = withSharedSizes(roomsOf(record));
  const amounts = [];
  for (const [surface, { material, quantity, sizeOf, restsOn }] of Object.entries(SURFACES)) {
    for (const room of rooms) {
      yield;
      amounts.push({
        key: `${room.id}/${surface}`,
        group: t(`materials.surfaces.${surface}`),
        name: room.name,
        quantity,
        value: sizeOf(room),
        materials: [material],
        isInferred: restsOn(room).some((element) => element.inferred && !element.open),
      });
    }
  }
  return amounts;
}
