/** A site's planes, each with its `number`, a `key`, a `kindName`, a `name`, and its two main sides as `size`. */
export function namedPlanes(planes, { t, show }) {
  return planes.map((plane, index) => {
    const { kind, lengthM, widthM, heightM } = plane;
    const number = index + 1;
    const kindName = t(`models.planeNames.${kind}`);
    const size = [lengthM, kind === "wall" ? heightM : widthM].map((sideM) => show("length", sideM)).join(" × ");
    // By its place and not its number, so that an estimate never passes to another plane when one is removed.
    const key = `${kind}/${plane.centre.map((value) => value.toFixed(1))}`;
    return { ...plane, number, key, kindName, name: `${kindName} ${number}`, size };
  });
}
