// The drawings of one storey of a plan. Their parts take a `view`: `{ format, toDrawing, writeLength }`, and
// `writeLink` where the outer walls are to have chains of dimensions.
import { moveAlong2, toPlan } from "../../geometry/vector2.js";
import { ceilingAbove } from "../../measuring/rooms/ceilings.js";
import { directionOfWall, floorAreaM2, outlineOf, planPointOnWall, wallOf } from "../../measuring/rooms/room.js";
import { label, mark, planFrame, polygon } from "../drawings/drawing.js";
import { ceilingHeightText, ceilingLayers, soffitEdgeLayer } from "./ceilingLayers.js";
import { targetOf, workingLength } from "./dimensions.js";
import { layer, PRIORITY, SYMBOL_OF_CATEGORY } from "./layerStyles.js";
import { hasInferredOutline, marked } from "./provenance.js";
import { dimensionLayer, inwardsIn, openingLayers, wallLayers, wallNumberLayer } from "./wallLayers.js";

const HIGHLIGHT_M = 0.15;

function viewOf({ mainWall }, format) {
  const toDrawing = planFrame(mainWall.start, directionOfWall(mainWall));
  return { format, toDrawing, writeLength: (lengthM) => format.show("length", lengthM) };
}

export function storeyName({ storeys }, storey, { t }) {
  return storeys.length > 1 ? t("plans.storey", { number: storeys.indexOf(storey) + 1 }) : undefined;
}

function floorLayer(rooms, { toDrawing }) {
  const floors = rooms.map((room) => polygon(outlineOf(room).map(toDrawing), { id: targetOf(room) }));
  return layer("ROOMS", floors);
}

const areaLine = (room, { format }) =>
  marked(format.show("area", floorAreaM2(room)), hasInferredOutline(room) ? "inferred" : "scanned");
const heightLine = (room, view) => ceilingHeightText(room, ceilingAbove(room, room.middle), view);

/** Each of `lineWriters` gives one line under a room's name. */
function nameLayer(rooms, view, lineWriters) {
  const names = rooms.map((room) => {
    const lines = lineWriters.map((write) => write(room, view));
    const options = { heading: room.name, id: targetOf(room), priority: PRIORITY.roomName };
    return label(view.toDrawing(room.middle), lines, options);
  });
  return layer("ROOM-NAMES", names);
}

function fixtureItems(room, fixture, view) {
  const { format, toDrawing, writeLength } = view;
  const wall = wallOf(room, fixture);
  const towards = inwardsIn(view, wall);
  const isOnWall = fixture.fromWallM === null;
  const point = toDrawing(isOnWall ? planPointOnWall(wall, fixture.alongM) : toPlan(fixture.position));
  const lines = [
    `${fixture.number}: ${format.t("plans.height", { height: writeLength(fixture.heightM) })}`,
    format.t("plans.fromCorner", { distance: writeLength(fixture.fromCornerM) }),
  ];
  return [
    mark(point, SYMBOL_OF_CATEGORY[fixture.category], isOnWall ? { towards } : {}),
    label(point, lines, { towards, within: outlineOf(room).map(toDrawing), isSmall: true, isDetail: true }),
  ];
}

function fixtureLayer(rooms, view) {
  const items = rooms.flatMap((room) => room.fixtures.flatMap((fixture) => fixtureItems(room, fixture, view)));
  return layer("FIXTURES", items);
}

function planLayers(storey, view, showsCeilings) {
  const { rooms } = storey;
  return [
    floorLayer(rooms, view),
    ...(showsCeilings ? ceilingLayers(rooms, view) : []),
    soffitEdgeLayer(rooms, view),
    ...wallLayers(storey, view),
    ...openingLayers(storey, view),
    fixtureLayer(rooms, view),
    dimensionLayer(rooms, view),
    nameLayer(rooms, view, showsCeilings ? [areaLine, heightLine] : [areaLine]),
  ];
}

function workingPlan(plan, storey, view, showsCeilings) {
  const layers = [...planLayers(storey, view, showsCeilings), wallNumberLayer(storey.rooms, view)];
  return { title: storeyName(plan, storey, view.format), layers };
}

export function planForScreen(plan, storey, format, { showsCeilings }) {
  return { title: format.t("plans.plan"), layers: planLayers(storey, viewOf(plan, format), showsCeilings) };
}

export function planForPaper(plan, storey, format) {
  const view = viewOf(plan, format);
  const writeLink = format.unitSystem === "metric" ? (lengthM) => format.number(lengthM, 2) : view.writeLength;
  return workingPlan(plan, storey, { ...view, writeLink }, false);
}

export function planForCad(plan, storey, format) {
  const writeLength = (lengthM) => workingLength(lengthM, format);
  const { title, layers } = workingPlan(
    plan,
    storey,
    { ...viewOf(plan, format), writeLength, writeLink: writeLength },
    true,
  );
  // A DXF travels without the report, so it explains its own signs.
  return { title: `${title ?? format.t("plans.sections.floorPlan")}. ${format.t("plans.notes.signs")}`, layers };
}

/** The ceilings, drawn over the floor below them. */
export function ceilingPlan(plan, storey, format) {
  const view = viewOf(plan, format);
  const { rooms } = storey;
  const layers = [
    ...ceilingLayers(rooms, view),
    soffitEdgeLayer(rooms, view),
    ...wallLayers(storey, view),
    ...openingLayers(storey, view),
    nameLayer(rooms, view, [heightLine]),
  ];
  return { title: storeyName(plan, storey, format), layers };
}

/** A small plan that shows which wall an elevation is of. */
export function keyPlan(plan, { room, wall }, format) {
  const view = viewOf(plan, format);
  const storey = plan.storeys.find(({ rooms }) => rooms.includes(room));
  const face = [wall.start, wall.end].map(view.toDrawing);
  const inFront = face.map((point) => moveAlong2(point, inwardsIn(view, wall), HIGHLIGHT_M)).reverse();
  const layers = [
    floorLayer(storey.rooms, view),
    ...wallLayers(storey, view),
    layer("CHOSEN", [polygon([...face, ...inFront])]),
    nameLayer(storey.rooms, view, []),
  ];
  return { title: format.t("plans.plan"), layers };
}
