import { roomAmounts } from "../../exports/rooms/roomAmounts.js";
import { roomFiles, roomSections } from "../../exports/rooms/roomDocuments.js";

export const room = { type: "room", sections: roomSections, files: roomFiles, amounts: roomAmounts };
