import { ActivityIndicator } from "react-native";
import { mergeClasses } from "../utils/mergeClasses.js";
import { colours, tintOf } from "../utils/theme.js";
import AppText from "./AppText.js";
import Icon from "./Icon.js";
import Touchable from "./Touchable.js";

const TONES = {
  primary: { ground: colours.blue.deep, ink: colours.white },
  success: { ground: colours.green.deep, ink: colours.white },
  danger: { ground: colours.red.deep, ink: colours.white },
  tinted: { ground: tintOf(colours.blue.DEFAULT), ink: colours.blue.deep },
  quiet: { ground: "transparent", ink: colours.ink.soft },
  quietDanger: { ground: "transparent", ink: colours.red.deep },
};

export default function Button({ label, icon, tone = "primary", className, ...props }) {
  const { ground, ink } = TONES[tone];
  return (
    <Touchable
      label={label}
      className={mergeClasses(
        "min-h-[52px] flex-row items-center justify-center gap-2 rounded-2xl px-3 py-1",
        className,
      )}
      style={{ backgroundColor: ground }}
      {...props}
    >
      {(isBusy) => (
        <>
          {isBusy && <ActivityIndicator color={ink} />}
          {!isBusy && icon && <Icon name={icon} size={20} colour={ink} />}
          <AppText variant="strong" className="shrink text-center leading-5" style={{ color: ink }}>
            {label}
          </AppText>
        </>
      )}
    </Touchable>
  );
}
