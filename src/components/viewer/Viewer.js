import { useEffect, useImperativeHandle, useLayoutEffect, useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { useSharedValue } from "react-native-reanimated";
import { reportFailure } from "../../state/failures.js";
import { useApp, useFormat } from "../../state/hooks.js";
import WorldOverlay from "../stage/WorldOverlay.js";
import { useViewSize } from "../useViewSize.js";
import Captions from "./Captions.js";
import { createViewing } from "./createViewing.js";

const TAP_SLOP = 10;

function gesturesOf(viewing, onPick) {
  const named = (gesture, name) => gesture.withTestId(`model-${name}`).runOnJS(true);
  const drag = named(Gesture.Pan(), "drag")
    .minDistance(TAP_SLOP)
    .onChange(({ changeX, changeY, numberOfPointers }) => {
      if (numberOfPointers === 1) viewing.turn([changeX, changeY]);
      else viewing.pan([changeX, changeY]);
    });
  const pinch = named(Gesture.Pinch(), "pinch").onChange(({ scaleChange }) => viewing.zoom(scaleChange));
  const hold = named(Gesture.LongPress(), "hold").onStart(({ x, y }) => viewing.centreOn([x, y]));
  const tap = named(Gesture.Tap(), "tap")
    .maxDistance(TAP_SLOP)
    .onEnd(({ x, y }, wasTap) => {
      const point = wasTap && viewing.pickAt([x, y]);
      if (point) onPick?.(point);
    });
  return Gesture.Race(Gesture.Simultaneous(drag, pinch), hold, tap);
}

/**
 * A model that can be turned, pinched and panned. It fills its parent.
 *
 *   layers             what is drawn: see layerObjects.js
 *   scale              what their colours stand for, which goes along with a snapshot
 *   bounds, heading    the box (see geometry/box.js) to show at first, and from which side, in radians from +z towards +x
 *   pitch              from how far above the level to show it at first, in radians
 *   covered            how much of it lies under controls: `{ top, right, bottom }`
 *   shapes             drawn over the model, as over the camera
 *   captions           small texts on the model: see Captions.js
 *   clipBox            a box outside which nothing is drawn or picked
 *   pickIndex, onPick  `onPick(point)` gets the tapped point of the indexed scan
 *   ref                `{ showTop(), reset(), zoom(factor), snapshot() }`. The last gives a JPEG of the uncovered
 *                      part as `{ bytes, width, height, viewProjection, scale }`, or null while nothing is drawn
 */
export default function Viewer({ ref, shapes, captions, onPick, ...scene }) {
  const app = useApp();
  const { t } = useFormat();
  const { gl } = app.services;
  const [size, onLayout] = useViewSize();
  const view = useSharedValue(null);
  const viewing = useMemo(
    () => createViewing(gl, { onView: (drawn) => view.set(drawn), onFailure: (error) => reportFailure(app, error) }),
    [app, gl, view],
  );
  // An expo-gl context never learns of a new size, so each size gets a view and a context of its own.
  const sizeKey = `${Math.round(size.width)} × ${Math.round(size.height)}`;

  useImperativeHandle(ref, () => viewing, [viewing]);
  useLayoutEffect(() => viewing.update({ ...scene, size }));
  useLayoutEffect(() => viewing.detach, [viewing, sizeKey]);
  // A view that has been laid out again may have lost its picture. This runs after the view's own effects.
  useEffect(() => viewing.drawSoon(), [viewing, size]);

  return (
    <GestureDetector gesture={gesturesOf(viewing, onPick)}>
      <View
        collapsable={false}
        role="img"
        aria-label={t("viewer.model")}
        className="flex-1 overflow-hidden bg-ink-soft"
      >
        <gl.View key={sizeKey} style={StyleSheet.absoluteFill} onLayout={onLayout} onContextCreate={viewing.attach} />
        {captions && <Captions view={view} captions={captions} />}
        {shapes && <WorldOverlay view={view} shapes={shapes} />}
      </View>
    </GestureDetector>
  );
}
