import { Image } from "react-native";
import { useServices } from "../state/hooks.js";

export default function StoredPicture({ path, ...props }) {
  const { files } = useServices();
  return <Image source={{ uri: files.pictureUriOf(path) }} accessibilityIgnoresInvertColors {...props} />;
}
