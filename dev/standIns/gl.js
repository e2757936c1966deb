import { GLView } from "expo-gl";
import { bytesOf } from "./blobs.js";

// A browser wipes the picture once it is shown, unless told that a snapshot may follow.
const KEEP_PICTURE = { preserveDrawingBuffer: true };

function View(props) {
  return <GLView {...props} webglContextAttributes={KEEP_PICTURE} />;
}

export function createGl(files) {
  return {
    View,

    async loadTexture(path) {
      const image = new Image();
      image.src = files.pictureUriOf(path);
      await image.decode();
      return image;
    },

    async snapshot(context) {
      const { uri: blob, width, height } = await GLView.takeSnapshotAsync(context, { format: "image/jpeg" });
      return { bytes: await bytesOf(blob), width, height };
    },
  };
}
