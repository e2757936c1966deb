import ToolButton from "./ToolButton.js";

/** Stands beside a panel's main button. */
export default function SideButton(props) {
  return <ToolButton className="min-w-16 grow-0" {...props} />;
}
