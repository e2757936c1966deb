import { MARKER_CATEGORIES } from "../../measuring/tools/tools.js";
import { useFormat } from "../../state/hooks.js";
import { toolChoices } from "../measure/toolLooks.js";
import Segments from "../Segments.js";
import ToolRow from "../stage/ToolRow.js";

const GROUPS = {
  measure: ["distance", "slope", "angle", "area_surface", "circle"],
  analyse: ["volume", "cylinder", "flatness", "cutFill"],
  mark: MARKER_CATEGORIES,
  edit: ["clip", "remove"],
};

/** These need a capture that is one mesh of the ground, so a screen has to ask for them. */
export const GROUND_TOOLS = ["cutFill", "remove"];

/** The viewer's tools, one group at a time. */
export default function ToolGroups({ tool, groups = Object.keys(GROUPS), extraTools = [], onChoose }) {
  const format = useFormat();
  const { t } = format;
  const group = Object.keys(GROUPS).find((name) => GROUPS[name].includes(tool));
  const names = GROUPS[group].filter((name) => !GROUND_TOOLS.includes(name) || extraTools.includes(name));
  return (
    <>
      <ToolRow tools={toolChoices(names, format)} activeName={tool} onChoose={onChoose} />
      <Segments
        label={t("models.tools")}
        options={groups.map((value) => ({ value, label: t(`models.groups.${value}`) }))}
        value={group}
        onChange={(chosen) => onChoose(GROUPS[chosen][0])}
      />
    </>
  );
}
