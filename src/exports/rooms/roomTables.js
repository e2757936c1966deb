import { max, sort, sum } from "d3-array";
import { perimeterOf } from "../../geometry/polygon.js";
import { bestKnownSide } from "../../measuring/plans/sharedOpenings.js";
import { elementsOf } from "../../measuring/rooms/elements.js";
import { floorAreaM2, outlineOf, solidWallsOf, wallOf } from "../../measuring/rooms/room.js";
import { codeOfOpening, nameInRoom, nameWithRoom } from "./elementNames.js";
import { hasInferredOutline, remarkOn } from "./provenance.js";

/** `quantities` names the columns, with null for those of text. */
function tableOf(quantities, rows, { t }) {
  const names = Object.keys(quantities);
  return {
    columns: names.map((name) => ({ heading: t(`plans.columns.${name}`), quantity: quantities[name] })),
    rows: rows.map((row) => names.map((name) => row[name] ?? null)),
  };
}

function remarkOnRoom(room, { t }) {
  const isInferred = hasInferredOutline(room) || room.ceilings.some((ceiling) => ceiling.inferred);
  const isCorrected = elementsOf(room).some((element) => element.corrections.length > 0);
  return [isCorrected && t("plans.remarks.hasCorrections"), isInferred && t("plans.remarks.inferred")]
    .filter(Boolean)
    .join(" ");
}

export function roomsTable({ rooms }, format) {
  const summed = { floorArea: "area", perimeter: "length", netWallArea: "area", ceilingArea: "area" };
  const rows = rooms.map((room) => ({
    room: room.name,
    floorArea: floorAreaM2(room),
    perimeter: perimeterOf(outlineOf(room)),
    netWallArea: sum(solidWallsOf(room), ({ sizes }) => sizes.netAreaM2),
    ceilingArea: sum(room.ceilings, ({ sizes }) => sizes.trueAreaM2),
    maxHeightM: max(room.ceilings, ({ sizes }) => sizes.maxHeightM),
    remark: remarkOnRoom(room, format),
  }));
  const totals = Object.fromEntries(Object.keys(summed).map((name) => [name, sum(rows, (row) => row[name])]));
  const totalRows = rows.length > 1 ? [{ room: format.t("plans.total"), ...totals }] : [];
  return tableOf({ room: null, ...summed, maxHeightM: "length", remark: null }, [...rows, ...totalRows], format);
}

export function wallsTable({ rooms }, format) {
  const rows = rooms.flatMap((room) =>
    room.walls.map((wall) => ({
      wall: nameWithRoom(room, wall, format),
      ...(wall.open ? { lengthM: wall.sizes.lengthM } : wall.sizes),
      remark: remarkOn(room, wall, format),
    })),
  );
  const sizes = { lengthM: "length", minHeightM: "length", maxHeightM: "length", areaM2: "area", netAreaM2: "area" };
  return tableOf({ wall: null, ...sizes, remark: null }, rows, format);
}

export function scheduleTable({ openings }, format) {
  const rows = sort(openings, ({ kind }) => kind).map((distinct) => {
    const { room, opening } = bestKnownSide(distinct);
    return {
      ...opening,
      number: codeOfOpening(distinct, format),
      kind: format.t(`plans.kinds.${distinct.kind}`),
      wall: distinct.sides.map((side) => nameWithRoom(side.room, side.wall, format)).join(" / "),
      remark: remarkOn(room, opening, format),
    };
  });
  const sizes = { widthM: "joinery", heightM: "joinery", sillM: "joinery", depthM: "joinery" };
  return tableOf({ number: null, kind: null, wall: null, ...sizes, remark: null }, rows, format);
}

export function ceilingsTable({ rooms }, format) {
  const rows = rooms.flatMap((room) =>
    room.ceilings
      .filter((ceiling) => ceiling.shape.length > 0)
      .map((ceiling) => ({
        ceiling: nameWithRoom(room, ceiling, format),
        ...ceiling.sizes,
        remark: remarkOn(room, ceiling, format),
      })),
  );
  const sizes = { trueAreaM2: "area", planAreaM2: "area", minHeightM: "length", maxHeightM: "length" };
  return tableOf({ ceiling: null, ...sizes, slopeDeg: "angle", remark: null }, rows, format);
}

export function soffitEdgesTable({ rooms }, format) {
  const rows = rooms.flatMap((room) => {
    const names = new Map(room.ceilings.map((ceiling) => [ceiling.id, nameInRoom(room, ceiling, format)]));
    return room.soffitEdges.map((edge) => ({
      ...edge,
      room: room.name,
      between: `${names.get(edge.lowerId)} / ${names.get(edge.upperId)}`,
    }));
  });
  return tableOf({ room: null, between: null, lengthM: "length", stepM: "length" }, rows, format);
}

export function fixturesTable({ rooms }, format) {
  const rows = rooms.flatMap((room) =>
    room.fixtures.map((fixture) => ({
      ...fixture,
      kind: format.t(`measure.tools.${fixture.category}`),
      wall: nameWithRoom(room, wallOf(room, fixture), format),
      corner: format.t(`plans.corners.${fixture.corner}`),
    })),
  );
  const place = { heightM: "length", fromCornerM: "length", corner: null, fromWallM: "length" };
  const byNumber = sort(rows, (row) => row.number);
  return tableOf({ number: null, kind: null, label: null, wall: null, ...place }, byNumber, format);
}
