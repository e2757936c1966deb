import { Camera } from "expo-camera";
import { Linking } from "react-native";

export const cameraPermission = {
  /** iOS asks the user only once. After that it answers at once, from its settings. */
  async request() {
    const { granted } = await Camera.requestCameraPermissionsAsync();
    return granted;
  },
  openSettings: () => Linking.openSettings(),
};
