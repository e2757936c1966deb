import { MARKER_CATEGORIES } from "../../measuring/tools/tools.js";
import { useFormat } from "../../state/hooks.js";
import ToolRow from "../stage/ToolRow.js";
import { toolChoices } from "./toolLooks.js";

/** The tools with these `names`, and Marker, which opens a second row with its categories. */
export default function ToolChooser({ names, tool, onChoose }) {
  const format = useFormat();
  const isMarking = MARKER_CATEGORIES.includes(tool);
  return (
    <>
      <ToolRow
        tools={toolChoices([...names, "marker"], format)}
        activeName={isMarking ? "marker" : tool}
        onChoose={(name) => onChoose(name === "marker" ? MARKER_CATEGORIES[0] : name)}
      />
      {isMarking && <ToolRow tools={toolChoices(MARKER_CATEGORIES, format)} activeName={tool} onChoose={onChoose} />}
    </>
  );
}
