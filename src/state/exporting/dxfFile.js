import { writeDxf } from "../../exports/drawings/dxf/writeDxf.js";

/** A kind's DXF file of what `drawingOf(record, format)` gives. */
export function dxfFile(drawingOf) {
  return { extension: "dxf", write: (_app, record, format, run) => run(writeDxf(drawingOf(record, format), format)) };
}
