import { useMemo } from "react";
import { View } from "react-native";
import Svg, { Circle, G, Path } from "react-native-svg";
import { useStore } from "zustand";
import { toDegrees } from "../../geometry/angles.js";
import { facingOf, positionOf, transformPoint } from "../../geometry/transform.js";
import { fromPlan, toPlan } from "../../geometry/vector2.js";
import { COVERAGE_CELL_M } from "../../measuring/rooms/coverageCells.js";
import { outlineOf } from "../../measuring/rooms/room.js";
import { useArStatus, useFormat } from "../../state/hooks.js";
import { roomToWorld } from "../../state/rooms/planFrame.js";
import { colours } from "../../utils/theme.js";
import { useFrameSample } from "../camera/hooks.js";
import { useRooms } from "./hooks.js";

const SIZE = 136;
// The map is drawn in metres, with the phone at its middle and facing up.
const VIEW_BOX = "-4.5 -4.5 9 9";
const SIGHT_PATH = "M0 0L-0.9 -1.9A2.1 2.1 0 0 1 0.9 -1.9z";
const GAP_PATH = "M-1.8 -3.85A4.25 4.25 0 0 1 1.8 -3.85";

const degreesFromUp = ([x, z]) => Math.round(toDegrees(Math.atan2(x, -z)));

function Cells({ centres, ...look }) {
  const path = useMemo(() => centres.map(([x, z]) => `M${x.toFixed(1)} ${z.toFixed(1)}h0.01`).join(""), [centres]);
  return (
    centres.length > 0 && <Path d={path} strokeWidth={Math.SQRT2 * COVERAGE_CELL_M} strokeLinecap="round" {...look} />
  );
}

function outlinesPath(rooms, anchors) {
  const paths = rooms.map((room) => {
    const toWorld = roomToWorld(rooms, anchors, room);
    const inWorld = (corner) => toPlan(transformPoint(toWorld, fromPlan(corner, 0)));
    return toWorld ? `M${outlineOf(room).map(inWorld).join("L")}z` : "";
  });
  return paths.join("");
}

/** A small plan around the user: the floor and walls seen so far, the finished rooms, and where a wall is missing. */
export default function CoverageMap({ captureId, coverage }) {
  const { t } = useFormat();
  const { floorCells, wallCells, missing } = useStore(coverage.status);
  const rooms = useRooms(captureId);
  const anchors = useArStatus((status) => status.anchors);
  const finished = useMemo(() => outlinesPath(rooms, anchors), [rooms, anchors]);
  const gap = missing.find(({ kind }) => kind === "wall");
  const pose = useFrameSample(({ camera }) => ({
    turn: `rotate(${-degreesFromUp(facingOf(camera))})`,
    shift: `translate(${toPlan(positionOf(camera)).map((metres) => (-metres).toFixed(1))})`,
  }));

  return (
    <View accessible role="img" aria-label={t("rooms.map")} className="overflow-hidden rounded-full bg-ink/85">
      <Svg width={SIZE} height={SIZE} viewBox={VIEW_BOX}>
        {pose && (
          <G transform={pose.turn}>
            <G transform={pose.shift}>
              <Cells centres={floorCells} stroke={colours.blue.deep} />
              {finished !== "" && <Path d={finished} fill={colours.green.deep} />}
              <Cells centres={wallCells} stroke={colours.white} />
            </G>
            {gap && (
              <Path
                d={GAP_PATH}
                transform={`rotate(${degreesFromUp(gap.direction)})`}
                stroke={colours.orange.DEFAULT}
                strokeWidth={0.5}
                fill="none"
              />
            )}
          </G>
        )}
        <Path d={SIGHT_PATH} fill={colours.white} fillOpacity={0.4} />
        <Circle r={0.3} fill={colours.blue.DEFAULT} stroke={colours.white} strokeWidth={0.14} />
      </Svg>
    </View>
  );
}
