// A profile is a list of `[alongM, heightM]`. In the drawing, heights are counted from the bottom of the dig.
import { bisector, pairs } from "d3-array";
import { subtractShape } from "../../geometry/shapes.js";
import { clamp } from "../../utils/limits.js";
import { dimension, label, line, shape } from "../drawings/drawing.js";

export const SECTION_ENDS = ["S1", "S2"];

// Less than this is the scan's own noise.
const LEAST_SHOWN_DEPTH_M = 0.02;
const UP = [0, 1];
const LEFT = [-1, 0];
const RIGHT = [1, 0];

const byDistance = bisector(([alongM]) => alongM);

function pointOnProfile(profile, alongM) {
  const next = clamp(byDistance.left(profile, alongM), 1, profile.length - 1);
  const [[fromM, fromHeightM], [toM, toHeightM]] = [profile[next - 1], profile[next]];
  return [alongM, fromHeightM + ((toHeightM - fromHeightM) * (alongM - fromM)) / (toM - fromM)];
}

function stretchOfProfile(profile, [fromM, toM]) {
  const between = profile.filter(([alongM]) => alongM > fromM && alongM < toM);
  return line([pointOnProfile(profile, fromM), ...between, pointOnProfile(profile, toM)]);
}

/** It starts and ends on the ground, so that a vertical side is drawn too. */
function dugStretch(ground, dug, span) {
  const [start, end] = span.map((alongM) => pointOnProfile(ground, alongM));
  return line([start, ...stretchOfProfile(dug, span).points, end]);
}

/** The ground's line is solid where it was scanned, and dashed elsewhere. */
function groundLayers(ground, unseenSpans, lengthM) {
  const seenSpans = pairs([[0, 0], ...unseenSpans, [lengthM, lengthM]], (before, after) => [before[1], after[0]]);
  const linesOf = (spans) => spans.filter(([fromM, toM]) => toM > fromM).map((span) => stretchOfProfile(ground, span));
  return [
    { name: "GROUND", stroke: "medium", keepsLabelsOff: true, items: linesOf(seenSpans) },
    { name: "GROUND_ASSUMED", stroke: "medium", keepsLabelsOff: true, isDashed: true, items: linesOf(unseenSpans) },
  ];
}

/** The shape of what lies under one profile and over the other, if anything does. */
function areasBetween(upper, lower) {
  const baseM = Math.min(...[...upper, ...lower].map(([, heightM]) => heightM)) - 1;
  const earthUnder = (profile) => [[...profile, [profile.at(-1)[0], baseM], [0, baseM]]];
  const rings = subtractShape(earthUnder(upper), earthUnder(lower));
  return rings.length > 0 ? [shape(rings)] : [];
}

function widthDimensions({ bottomSpans, topSpans }, ground, format) {
  const heightsM = ground.map(([, heightM]) => heightM);
  const [lowestM, highestM] = [Math.min(0, ...heightsM), Math.max(0, ...heightsM)];
  const across = (fromM, toM, heightM) =>
    dimension([fromM, heightM], [toM, heightM], format.show("length", Math.abs(toM - fromM)));
  return [
    ...topSpans.map(([fromM, toM]) => across(fromM, toM, highestM)),
    ...bottomSpans.map(([fromM, toM]) => across(toM, fromM, lowestM)),
  ];
}

/** The text lies level beside its line, since few digs are as deep on paper as it is long. Fill is negative. */
function depthItems([alongM, depthM], towards, format) {
  if (Math.abs(depthM) < LEAST_SHOWN_DEPTH_M) return [];
  const [foot, middle, top] = [0, depthM / 2, depthM].map((heightM) => [alongM, heightM]);
  return [line([foot, top]), label(middle, format.show("length", depthM), { towards })];
}

/** At each edge of the bottom, and at the deepest place if that is deeper still. */
function depthDimensions({ bottomSpans, deepest }, ground, format) {
  const groundAt = (alongM) => pointOnProfile(ground, alongM);
  return bottomSpans.flatMap(([fromM, toM]) => {
    const [left, right, deepestPlace] = [fromM, toM, clamp(deepest.alongM, fromM, toM)].map(groundAt);
    const isDeeperStill = deepestPlace[1] > Math.max(left[1], right[1]) + LEAST_SHOWN_DEPTH_M;
    return [
      ...depthItems(left, RIGHT, format),
      ...depthItems(right, LEFT, format),
      ...(isDeeperStill ? depthItems(deepestPlace, RIGHT, format) : []),
    ];
  });
}

/** The second argument is what `planAndSection` gives. */
export function sectionDrawing({ basis }, { section }, format) {
  const { lengthM, bottomHeightM, groundProfile, dugProfile, topSpans } = section;
  const fromBottom = (profile) => profile.map(([alongM, heightM]) => [alongM, heightM - bottomHeightM]);
  const [ground, dug] = [groundProfile, dugProfile].map(fromBottom);
  const unseenSpans = basis === "scanned" ? section.unseenSpans : [[0, lengthM]];
  const ends = [ground[0], ground.at(-1)].map((end, index) =>
    label(end, [], { heading: SECTION_ENDS[index], towards: UP }),
  );
  const dugStretches = topSpans.map((span) => dugStretch(ground, dug, span));
  const dimensions = [...widthDimensions(section, ground, format), ...depthDimensions(section, ground, format)];
  const layers = [
    { name: "CUT", tone: "violet", stroke: "none", fill: "tint", items: areasBetween(ground, dug) },
    { name: "FILL", tone: "cyan", fill: "tint", items: areasBetween(dug, ground) },
    { name: "DIG", tone: "violet", stroke: "thick", keepsLabelsOff: true, items: dugStretches },
    ...groundLayers(ground, unseenSpans, lengthM),
    { name: "SECTION_ENDS", tone: "pink", items: ends },
    { name: "DIMENSIONS", items: dimensions },
  ];
  return { title: `${format.t("excavation.section.title")} ${SECTION_ENDS.join("–")}`, layers };
}

export const sectionKey = ({ basis }, { t }) => t(`excavation.bases.${basis}.sectionKey`);
