// What an R2007 file must hold around its entities.
import { UNIT_SIZES } from "../../../utils/units.js";
import { tablesSection } from "./tables.js";
import { createHandles, section, tags } from "./tags.js";

const R2007 = "AC1021";
const UNITS = {
  metric: { sizeM: UNIT_SIZES.mm, insertionUnits: 4, measurement: 1, lengthFormat: 2 },
  imperial: { sizeM: UNIT_SIZES.in, insertionUnits: 1, measurement: 0, lengthFormat: 4 },
};

/** A file that is being written. Its entities add to its `layers`, `blocks` and `bounds`. */
export function createFile(unitSystem, { metresPerPt, bounds }) {
  const units = UNITS[unitSystem];
  const nextHandle = createHandles();
  const inUnits = (lengthM) => Math.round((lengthM / units.sizeM) * 1000) / 1000;
  const [modelSpace, paperSpace] = ["*Model_Space", "*Paper_Space"].map((name) => ({ name, handle: nextHandle() }));
  return {
    units,
    nextHandle,
    inUnits,
    ptInUnits: (lengthPt) => inUnits(lengthPt * metresPerPt),
    modelSpaceHandle: modelSpace.handle,
    plotStyleHandle: nextHandle(),
    layers: new Map(),
    blocks: [modelSpace, paperSpace],
    bounds: { min: [...bounds.min], max: [...bounds.max] },
  };
}

function headerSection({ units, bounds, inUnits, nextHandle }) {
  const corner = ([x, y]) => [10, inUnits(x), 20, inUnits(y), 30, 0];
  const variables = [
    tags(9, "$ACADVER", 1, R2007),
    tags(9, "$DWGCODEPAGE", 3, "ANSI_1252"),
    tags(9, "$EXTMIN", ...corner(bounds.min)),
    tags(9, "$EXTMAX", ...corner(bounds.max)),
    tags(9, "$LUNITS", 70, units.lengthFormat),
    tags(9, "$INSUNITS", 70, units.insertionUnits),
    tags(9, "$MEASUREMENT", 70, units.measurement),
    tags(9, "$HANDSEED", 5, nextHandle()),
  ];
  return section("HEADER", variables.join(""));
}

function* blocksSection({ blocks, nextHandle }) {
  const pieces = [];
  for (const { name, handle, isAnonymous = false, entities = "" } of blocks) {
    const head = (type) => tags(0, type, 5, nextHandle(), 330, handle, 100, "AcDbEntity", 8, "0");
    const begin = tags(100, "AcDbBlockBegin", 2, name, 70, Number(isAnonymous), 10, 0, 20, 0, 30, 0, 3, name, 1, "");
    pieces.push(head("BLOCK"), begin, entities, head("ENDBLK"), tags(100, "AcDbBlockEnd"));
    yield;
  }
  return section("BLOCKS", pieces.join(""));
}

// AutoCAD asks for a dictionary of groups, and for the plot style that each layer points to.
function objectsSection({ nextHandle, plotStyleHandle }) {
  const [root, groups, plotStyles] = [nextHandle(), nextHandle(), nextHandle()];
  const dictionary = (type, handle, owner) => tags(0, type, 5, handle, 330, owner, 100, "AcDbDictionary", 281, 1);
  const objects = [
    dictionary("DICTIONARY", root, 0),
    tags(3, "ACAD_GROUP", 350, groups, 3, "ACAD_PLOTSTYLENAME", 350, plotStyles),
    dictionary("DICTIONARY", groups, root),
    dictionary("ACDBDICTIONARYWDFLT", plotStyles, root),
    tags(3, "Normal", 350, plotStyleHandle, 100, "AcDbDictionaryWithDefault", 340, plotStyleHandle),
    tags(0, "ACDBPLACEHOLDER", 5, plotStyleHandle, 330, plotStyles),
  ];
  return section("OBJECTS", objects.join(""));
}

/** A job: the whole text of a file with these entities. */
export function* textOfFile(file, entities) {
  const blocks = yield* blocksSection(file);
  const body = [tablesSection(file), blocks, section("ENTITIES", entities), objectsSection(file)];
  // The header is written last, since it names the first handle that is still free.
  return [headerSection(file), ...body, tags(0, "EOF")].join("");
}
