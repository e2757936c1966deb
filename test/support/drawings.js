// Reading a drawing's SVG and DXF in a test.

const ENTITY_NAMES = { amp: "&", lt: "<", gt: ">", quot: '"', "#39": "'" };

/** The texts of an SVG, or of a page or report with drawings in it. */
export function textsOfSvg(markup) {
  return [...markup.matchAll(/<text[^>]*>([^<]*)<\/text>/g)].map(([, text]) =>
    text.replace(/&(\w+|#39);/g, (_entity, name) => ENTITY_NAMES[name]),
  );
}

/** The objects in one section of a DXF. Each has its `type`, its `layer`, and the values of each group code as a list. */
export function objectsOfDxf(text, sectionName = "ENTITIES") {
  const lines = text.split("\r\n");
  const objects = [];
  for (let index = 0; index + 1 < lines.length; index += 2) {
    const [code, value] = [lines[index], lines[index + 1]];
    if (code === "0") objects.push({ type: value });
    else if (code === "8") objects.at(-1).layer = value;
    else (objects.at(-1)[code] ??= []).push(value);
  }
  const start = objects.findIndex((object) => object.type === "SECTION" && object[2][0] === sectionName);
  const end = objects.findIndex((object, index) => index > start && object.type === "ENDSEC");
  return objects.slice(start + 1, end);
}

/** The corners of a DXF's polyline, or the ends of its line. */
export function pointsOfEntity(entity) {
  const pointsAt = (code) => entity[code].map((x, index) => [Number(x), Number(entity[code + 10][index])]);
  return entity.type === "LINE" ? [...pointsAt(10), ...pointsAt(11)] : pointsAt(10);
}
