import { distinctOpeningsOf, findOpening } from "../../plans/sharedOpenings.js";
import { findElement } from "../elements.js";

/**
 * A door between two rooms takes its width and height from the side where they were corrected. Where that has now been
 * done from both, the later size counts. Gives the rooms whose earlier correction is replaced.
 */
export function neighboursChangedBy(rooms, room, corrected) {
  const distinct = distinctOpeningsOf(rooms);

  function following(neighbour, opening) {
    const side = findOpening(distinct, neighbour, opening).sides.find((each) => each.room === room);
    const latest = side && findElement(corrected, side.opening.id);
    const outdated = ["widthM", "heightM"].filter(
      (name) =>
        opening.corrections.includes(name) && latest?.corrections.includes(name) && latest[name] !== opening[name],
    );
    return outdated.reduce((soFar, name) => ({ ...soFar, [name]: latest[name] }), opening);
  }

  return rooms
    .filter((neighbour) => neighbour !== room)
    .flatMap((neighbour) => {
      const openings = neighbour.openings.map((opening) => following(neighbour, opening));
      return openings.every((opening) => neighbour.openings.includes(opening)) ? [] : [{ ...neighbour, openings }];
    });
}
