// From the world to a view of `{ viewProjection, width, height }`. These run on the UI thread too, as worklets.

// Lines are cut a little outside the view, so that the cut edges of a filled shape never show.
const MARGIN = 1.1;
const SIDES = [
  [1, 0],
  [-1, 0],
  [0, 1],
  [0, -1],
];

function toClip(m, point) {
  "worklet";
  const x = point[0];
  const y = point[1];
  const z = point[2];
  return {
    x: m[0] * x + m[4] * y + m[8] * z + m[12],
    y: m[1] * x + m[5] * y + m[9] * z + m[13],
    w: m[3] * x + m[7] * y + m[11] * z + m[15],
  };
}

function isInView(clip) {
  "worklet";
  return Math.abs(clip.x) < clip.w && Math.abs(clip.y) < clip.w;
}

function toPixels(view, clip) {
  "worklet";
  return [((1 + clip.x / clip.w) * view.width) / 2, ((1 - clip.y / clip.w) * view.height) / 2];
}

function cutAtSide(line, side) {
  "worklet";
  const room = line.map((clip) => MARGIN * clip.w - side[0] * clip.x - side[1] * clip.y);
  const kept = [];
  for (let index = 0; index < line.length; index++) {
    const to = line[index];
    if (index > 0 && room[index - 1] > 0 !== room[index] > 0) {
      const from = line[index - 1];
      const t = room[index - 1] / (room[index - 1] - room[index]);
      kept.push({ x: from.x + t * (to.x - from.x), y: from.y + t * (to.y - from.y), w: from.w + t * (to.w - from.w) });
    }
    if (room[index] > 0) kept.push(to);
  }
  // A ring must stay closed, or the next side would not cut its last stretch.
  const last = line[line.length - 1];
  const wasRingOpened = kept.length > 0 && room[0] <= 0 && line[0].x === last.x && line[0].y === last.y;
  return wasRingOpened ? [...kept, kept[0]] : kept;
}

/** A point's place in the view, from its top left. Null outside the view and behind the camera. */
export function placeInView(view, point) {
  "worklet";
  const clip = toClip(view.viewProjection, point);
  return isInView(clip) ? toPixels(view, clip) : null;
}

/** The places of a line through `points`, cut to the view. Where it leaves and returns, it runs round the outside. */
export function lineInView(view, points) {
  "worklet";
  const line = points.map((point) => toClip(view.viewProjection, point));
  const cut = line.every(isInView) ? line : SIDES.reduce(cutAtSide, line);
  return cut.filter((clip) => clip.w > 0).map((clip) => toPixels(view, clip));
}

function placeAsText(place) {
  "worklet";
  return `${Math.round(place[0] * 2) / 2} ${Math.round(place[1] * 2) / 2}`;
}

/** An SVG path of several lines. */
export function linesPath(view, lines) {
  "worklet";
  return lines
    .map((points) => lineInView(view, points))
    .filter((places) => places.length > 1)
    .map((places) => `M${places.map(placeAsText).join("L")}`)
    .join("");
}

/** An SVG path of strokes so short that round caps draw them as dots. */
export function dotsPath(view, points) {
  "worklet";
  return points
    .map((point) => placeInView(view, point))
    .filter((place) => place !== null)
    .map((place) => `M${placeAsText(place)}h0.01`)
    .join("");
}
