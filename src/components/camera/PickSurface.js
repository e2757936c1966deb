import { useEffect, useState } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { useAction } from "../useAction.js";
import Loupe from "./Loupe.js";

const HOLD_MS = 350;
const TAP_SLOP = 12;
// Under the loupe the point moves this share of the finger's way.
const FINE_TUNING = 0.35;

/** Picks a point of the world: with a tap, or by holding for the loupe, dragging, and letting go. */
export default function PickSurface({ aim, size, onPick, onLoupe }) {
  const [focus, setFocus] = useState(null);
  const [pickAt] = useAction(async (place) => onPick(await aim.pointAt(place)));

  const hasLoupe = focus !== null;
  useEffect(() => {
    onLoupe(hasLoupe);
    return () => onLoupe(false);
  }, [hasLoupe, onLoupe]);

  const placeOf = ({ x, y }) => [x / size.width, y / size.height];
  const fineTuned = ({ x, y, translationX, translationY }) =>
    placeOf({ x: x - (1 - FINE_TUNING) * translationX, y: y - (1 - FINE_TUNING) * translationY });

  function moveFocus(place) {
    aim.focusOn(place);
    setFocus(place);
  }

  const hold = Gesture.Pan()
    .withTestId("hold")
    .runOnJS(true)
    .activateAfterLongPress(HOLD_MS)
    .onStart((touch) => moveFocus(fineTuned(touch)))
    .onUpdate((touch) => moveFocus(fineTuned(touch)))
    .onEnd((touch, wasReleased) => wasReleased && pickAt(fineTuned(touch)))
    .onFinalize(() => moveFocus(null));
  const tap = Gesture.Tap()
    .withTestId("tap")
    .runOnJS(true)
    .maxDistance(TAP_SLOP)
    .onEnd((touch, wasTap) => wasTap && pickAt(placeOf(touch)));

  return (
    <GestureDetector gesture={Gesture.Exclusive(hold, tap)}>
      <View collapsable={false} className="absolute inset-0">
        {focus && <Loupe focus={focus} size={size} aim={aim} />}
      </View>
    </GestureDetector>
  );
}
