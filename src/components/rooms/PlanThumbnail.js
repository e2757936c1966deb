import { View } from "react-native";
import Svg, { Polygon } from "react-native-svg";
import { mainWallOf } from "../../measuring/plans/plan.js";
import { outlineOf } from "../../measuring/rooms/room.js";
import { roomsOf } from "../../measuring/rooms/roomRows.js";
import { colours, tintOf } from "../../utils/theme.js";
import { fitRooms } from "./fitRooms.js";

const SIZE = 64;
const MARGIN = 8;

/** The outlines of a capture's rooms, for its card. */
export default function PlanThumbnail({ record }) {
  const rooms = roomsOf(record);
  const { pointsOf } = fitRooms(rooms, mainWallOf(rooms), SIZE, MARGIN);
  return (
    <View className="rounded-control" style={{ backgroundColor: tintOf(colours.violet.DEFAULT) }}>
      <Svg width={SIZE} height={SIZE}>
        {rooms.map((room) => (
          <Polygon
            key={room.id}
            points={pointsOf(outlineOf(room))}
            fill={colours.white}
            stroke={colours.violet.deep}
            strokeWidth={2}
            strokeLinejoin="round"
          />
        ))}
      </Svg>
    </View>
  );
}
