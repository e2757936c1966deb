import PhotoCaptureScreen from "../PhotoCaptureScreen.js";
import RoomModelScreen from "../RoomModelScreen.js";
import { arScreen, turningScreen } from "./screenTypes.js";

export const photoScreens = {
  PhotoCapture: arScreen(PhotoCaptureScreen),
  RoomModel: turningScreen(RoomModelScreen),
};
