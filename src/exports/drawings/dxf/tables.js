import { least, sum } from "d3-array";
import { midpoint2 } from "../../../geometry/vector2.js";
import { sizeOf } from "../layout/bounds.js";
import { OVERSHOOT_PT } from "../layout/dimensions.js";
import { CAP_HEIGHT, TEXT_SIZES_PT } from "../layout/textBlock.js";
import { DASH_PT, penOf } from "../pens.js";
import { section, tags } from "./tags.js";

// LibreCAD takes a style's name for its font, and draws Cyrillic only in this one.
export const TEXT_STYLE = "unicode";
export const DIMENSION_STYLE = "Standard";

// CAD knows only certain line weights, in hundredths of a millimetre.
const LINE_WEIGHTS = [13, 18, 35, 60];
const LINE_WEIGHT_PER_PT = 35.3;
const VIEW_ASPECT = 1.5;
const VIEW_MARGIN = 1.1;

/** Each of `records` is `{ name, content }`, and has a `handle` if something else points to it. */
function table(file, type, subclass, records) {
  const tableHandle = file.nextHandle();
  const isDimensionStyle = type === "DIMSTYLE";
  const recordTags = ({ name, content = "", handle = file.nextHandle() }) =>
    tags(0, type, isDimensionStyle ? 105 : 5, handle, 330, tableHandle, 100, "AcDbSymbolTableRecord") +
    tags(100, `AcDb${subclass}TableRecord`, 2, name, 70, 0) +
    content;
  return [
    tags(0, "TABLE", 2, type, 5, tableHandle, 330, 0, 100, "AcDbSymbolTable", 70, records.length),
    isDimensionStyle ? tags(100, "AcDbDimStyleTable") : "",
    ...records.map(recordTags),
    tags(0, "ENDTAB"),
  ].join("");
}

/** The view that the file opens in, which shows all of it. */
function openingView({ bounds, inUnits }) {
  const [x, y] = midpoint2(bounds.min, bounds.max).map(inUnits);
  const [widthM, heightM] = sizeOf(bounds);
  const height = inUnits(VIEW_MARGIN * Math.max(heightM, widthM / VIEW_ASPECT)) || 1;
  return { name: "*Active", content: tags(10, 0, 20, 0, 11, 1, 21, 1, 12, x, 22, y, 40, height, 41, VIEW_ASPECT) };
}

function lineTypes({ ptInUnits }) {
  const lineType = (name, pattern) => ({
    name,
    content:
      tags(3, "", 72, 65, 73, pattern.length, 40, sum(pattern, Math.abs)) +
      pattern.map((length) => tags(49, length, 74, 0)).join(""),
  });
  const [dash, gap] = DASH_PT.map(ptInUnits);
  return [...["ByBlock", "ByLayer", "Continuous"].map((name) => lineType(name, [])), lineType("DASHED", [dash, -gap])];
}

function layerRecord(layer, file) {
  const { cadColour, widthPt } = penOf(layer);
  const weight = least(LINE_WEIGHTS, (candidate) => Math.abs(candidate - widthPt * LINE_WEIGHT_PER_PT));
  const lineType = layer.isDashed ? "DASHED" : "Continuous";
  return { name: layer.name, content: tags(62, cadColour, 6, lineType, 370, weight, 390, file.plotStyleHandle) };
}

/** With this, a dimension keeps its look when CAD draws it anew: ticks, and text above the line. */
function dimensionStyle({ ptInUnits }, textStyleHandle) {
  const overshoot = ptInUnits(OVERSHOOT_PT);
  const textHeight = ptInUnits(TEXT_SIZES_PT.normal * CAP_HEIGHT);
  const sizes = tags(41, overshoot, 42, overshoot, 44, overshoot, 140, textHeight, 142, overshoot, 147, overshoot);
  return { name: DIMENSION_STYLE, content: sizes + tags(73, 0, 74, 0, 77, 1, 279, 2, 340, textStyleHandle) };
}

export function tablesSection(file) {
  const font = tags(40, 0, 41, 1, 50, 0, 71, 0, 42, 1, 3, "arial.ttf", 4, "");
  const textStyle = { name: TEXT_STYLE, content: font, handle: file.nextHandle() };
  const layers = [{ name: "0" }, ...file.layers.values()].map((layer) => layerRecord(layer, file));
  const tables = [
    table(file, "VPORT", "Viewport", [openingView(file)]),
    table(file, "LTYPE", "Linetype", lineTypes(file)),
    table(file, "LAYER", "Layer", layers),
    table(file, "STYLE", "TextStyle", [{ name: "Standard", content: font }, textStyle]),
    table(file, "VIEW", "View", []),
    table(file, "UCS", "UCS", []),
    table(file, "APPID", "RegApp", [{ name: "ACAD" }]),
    table(file, "DIMSTYLE", "DimStyle", [dimensionStyle(file, textStyle.handle)]),
    table(file, "BLOCK_RECORD", "Block", file.blocks),
  ];
  return section("TABLES", tables.join(""));
}
