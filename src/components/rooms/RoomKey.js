import { View } from "react-native";
import Svg, { Polygon, Polyline, Text } from "react-native-svg";
import { midpoint2, moveAlong2, toPlan } from "../../geometry/vector2.js";
import { mainWallOf } from "../../measuring/plans/plan.js";
import { inwardOf, outlineOf, planPointOnWall, wallOf } from "../../measuring/rooms/room.js";
import { colours, fonts, tintOf } from "../../utils/theme.js";
import { ELEMENT_LOOKS } from "./elementLooks.js";
import { fitRooms } from "./fitRooms.js";

const MARGIN = 20;
const NUMBER_GAP = 11;
const NUMBER_SIZE = 12;

/** A small plan of one room with its walls numbered. `highlight` is `{ rings, colour }`, with the rings in space. */
export default function RoomKey({ rooms, room, size, highlight }) {
  const { scale, place, pointsOf } = fitRooms([room], mainWallOf(rooms), size, MARGIN);
  const spanOf = (opening) =>
    [0, opening.widthM].map((alongM) => planPointOnWall(wallOf(room, opening), opening.offsetM + alongM));

  return (
    <View aria-hidden className="self-center">
      <Svg width={size} height={size} strokeLinejoin="round">
        <Polygon points={pointsOf(outlineOf(room))} fill={colours.page} />
        {room.walls.map(({ id, start, end, open }) => (
          <Polyline
            key={id}
            points={pointsOf([start, end])}
            stroke={colours.ink.soft}
            strokeWidth={open ? 1 : 3}
            strokeLinecap="square"
            strokeDasharray={open ? "3 4" : undefined}
          />
        ))}
        {room.openings.map((opening) => (
          <Polyline
            key={opening.id}
            points={pointsOf(spanOf(opening))}
            stroke={colours[ELEMENT_LOOKS[opening.kind].tone].DEFAULT}
            strokeWidth={4}
          />
        ))}
        {highlight?.rings.map((ring, index) => (
          <Polygon
            key={index}
            points={pointsOf(ring.map(toPlan))}
            fill={tintOf(highlight.colour)}
            stroke={highlight.colour}
            strokeWidth={7}
          />
        ))}
        {room.walls.map((wall, index) => {
          const [x, y] = place(moveAlong2(midpoint2(wall.start, wall.end), inwardOf(wall), -NUMBER_GAP / scale));
          return (
            <Text
              key={wall.id}
              x={x}
              y={y + NUMBER_SIZE / 3}
              fill={colours.ink.soft}
              fontFamily={fonts.strong}
              fontSize={NUMBER_SIZE}
              textAnchor="middle"
            >
              {index + 1}
            </Text>
          );
        })}
      </Svg>
    </View>
  );
}
