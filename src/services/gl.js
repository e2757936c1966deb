import { GLView } from "expo-gl";
import { Image } from "react-native";
import { files } from "./files.js";
import { takeCachedFile } from "./takeCachedFile.js";

// three's renderer cannot be made without a FinalizationRegistry, which Hermes lacks. It only tidies up after objects
// that were never disposed of, and the viewer disposes of all its own, so this one need do nothing.
globalThis.FinalizationRegistry ??= class {
  register() {}
  unregister() {}
};

export const gl = {
  View: GLView,

  /** expo-gl decodes the file at `localUri` itself, but three.js needs the size first, to set memory aside. */
  async loadTexture(path) {
    const localUri = files.uriOf(path);
    const { width, height } = await Image.getSize(localUri);
    return { localUri, width, height };
  },

  /** A `rect` of the picture that the last `endFrameEXP()` put on screen, in pixels from its bottom left. */
  async snapshot(context, rect) {
    const { uri, width, height } = await GLView.takeSnapshotAsync(context, { rect, format: "jpeg", compress: 0.9 });
    return { bytes: await takeCachedFile(uri), width, height };
  },
};
