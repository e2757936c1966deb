import Button from "../components/Button.js";
import MenuModal from "../components/modals/MenuModal.js";
import { useModal } from "../components/modals/useModal.js";
import Page from "../components/Page.js";
import CaptureList from "../components/projects/CaptureList.js";
import { useRenameAndDelete } from "../components/projects/useRenameAndDelete.js";
import RoundButton from "../components/RoundButton.js";
import UnitToggle from "../components/UnitToggle.js";
import { shareProjectReport } from "../state/exporting/sharing.js";
import { useApp, useFormat, useProjects } from "../state/hooks.js";
import { changeProject, deleteProject } from "../state/projects.js";

export default function ProjectScreen({ navigation, route }) {
  const { projectId } = route.params;
  const app = useApp();
  const format = useFormat();
  const { t } = format;
  const showModal = useModal();
  const name = useProjects((state) => state.project?.name);
  const records = Object.values(useProjects((state) => state.records));

  const choices = useRenameAndDelete({
    name,
    warning: t("projects.deleteWarning"),
    onRename: (newName) => changeProject(app, { name: newName }),
    onDelete: () => deleteProject(app, projectId).then(navigation.goBack),
  });
  const openMenu = () => showModal(MenuModal, { title: name, choices });

  const tools = (
    <>
      <UnitToggle />
      <RoundButton icon="ellipsis-horizontal" label={t("common.moreFor", { name })} onPress={openMenu} />
    </>
  );
  const footer = (
    <>
      {records.length > 0 && (
        <Button
          icon="share-outline"
          label={t("projects.report")}
          tone="tinted"
          onPress={() => shareProjectReport(app, format)}
          className="flex-1"
        />
      )}
      <Button
        icon="add"
        label={t("captures.new")}
        onPress={() => navigation.navigate("NewCapture")}
        className="flex-1"
      />
    </>
  );

  return (
    <Page title={name} tools={tools} footer={footer} scrolls={false}>
      <CaptureList records={records} />
    </Page>
  );
}
