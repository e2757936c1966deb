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

    async snapshot({ canvas }, { x, y, width, height }) {
      const part = Object.assign(document.createElement("canvas"), { width, height });
      part.getContext("2d").drawImage(canvas, -x, y + height - canvas.height);
      return { bytes: await bytesOf(await fetch(part.toDataURL("image/jpeg", 0.9))), width, height };
    },
  };
}
