import { shadows } from "../utils/theme.js";
import Icon from "./Icon.js";
import Touchable from "./Touchable.js";

export default function RoundButton({ icon, ...props }) {
  return (
    <Touchable
      className="h-11 w-11 items-center justify-center rounded-full bg-white/90"
      style={shadows.card}
      {...props}
    >
      <Icon name={icon} />
    </Touchable>
  );
}
