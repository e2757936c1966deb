// A look is a way to show a model: `{ labelKey, icon, layersOf(model) }`, with the layers as a Viewer takes them.
// It may have `captions`, and `showsHeights` gives it the height ramp's scale.

export const layerOnScale = (scan, { ramp, from, to }, values) => ({ scan, ramp, from, to, values });

export const HEIGHT_LOOK = {
  labelKey: "models.looks.height",
  icon: "color-palette-outline",
  showsHeights: true,
  layersOf: ({ scan, heightScale }) => [layerOnScale(scan, heightScale)],
};
