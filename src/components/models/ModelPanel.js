import { useFormat } from "../../state/hooks.js";
import Button from "../Button.js";
import ToolButton from "../stage/ToolButton.js";
import ToolPanel from "../stage/ToolPanel.js";
import UnitToggle from "../UnitToggle.js";
import ToolGroups from "./ToolGroups.js";
import WorkProgress from "./WorkProgress.js";

/** The model viewer's panel. `tools` comes from useModelTools, and `nextLook` is the button that changes the look. */
export default function ModelPanel({ tools, toolGroups, extraTools, toolsOffReason, nextLook, onExport, children }) {
  const { t } = useFormat();
  const { work, tool } = tools;
  const smallAction = tool.smallAction ?? nextLook;
  const exporting = { icon: "share-outline", label: t("exporting.export"), onPress: onExport };

  if (toolsOffReason) {
    return (
      <ToolPanel hint={toolsOffReason} actions={<Button {...exporting} className="flex-1" />}>
        {children}
      </ToolPanel>
    );
  }

  const smallActions = (
    <>
      {smallAction && <ToolButton {...smallAction} />}
      <ToolButton {...exporting} />
    </>
  );
  const actions = (
    <>
      <ToolButton
        icon="arrow-undo"
        label={t("common.undo")}
        disabled={!tool.undo}
        onPress={tool.undo}
        className="min-h-[52px] min-w-16 grow-0"
      />
      <UnitToggle />
      {tool.action ? <Button {...tool.action} className="flex-1" /> : smallActions}
    </>
  );
  return (
    <ToolPanel
      hint={work.isBusy ? t("models.working") : tool.hint}
      actions={work.isBusy ? <WorkProgress work={work} /> : actions}
    >
      {tool.options ?? children}
      <ToolGroups tool={tools.name} groups={toolGroups} extraTools={extraTools} onChoose={tools.choose} />
    </ToolPanel>
  );
}
