import { Pressable } from "react-native";
import { mergeClasses } from "../utils/mergeClasses.js";
import { useAction } from "./useAction.js";

/**
 * Everything that can be tapped. An async `onPress` cannot be started twice, and its failure is shown.
 * `children` may be a function of `isBusy`.
 */
export default function Touchable({ label, onPress, disabled, className, children, ...props }) {
  const [press, isBusy] = useAction(() => onPress());
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled}
      onPress={press}
      className={mergeClasses(
        "min-h-touch min-w-touch active:scale-[0.97] active:opacity-80",
        disabled && "opacity-40",
        className,
      )}
      {...props}
    >
      {typeof children === "function" ? children(isBusy) : children}
    </Pressable>
  );
}
