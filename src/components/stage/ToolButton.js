import { ActivityIndicator } from "react-native";
import { mergeClasses } from "../../utils/mergeClasses.js";
import { colours, shadows } from "../../utils/theme.js";
import AppText from "../AppText.js";
import Icon from "../Icon.js";
import Touchable from "../Touchable.js";

/** An icon over its label, in a tool panel. An active one is white and glows in its `tone`. */
export default function ToolButton({ icon, label, tone = "blue", isActive, className, ...props }) {
  const ink = isActive ? colours[tone].deep : colours.ink.soft;
  return (
    <Touchable
      label={label}
      aria-selected={isActive}
      className={mergeClasses(
        "grow items-center justify-center rounded-xl px-1 py-1",
        isActive && "bg-white",
        className,
      )}
      style={isActive ? shadows.glow(colours[tone].DEFAULT) : null}
      {...props}
    >
      {(isBusy) => (
        <>
          {isBusy ? <ActivityIndicator color={ink} className="h-[22px]" /> : <Icon name={icon} colour={ink} />}
          <AppText variant="tiny" numberOfLines={1} style={{ color: ink }}>
            {label}
          </AppText>
        </>
      )}
    </Touchable>
  );
}
