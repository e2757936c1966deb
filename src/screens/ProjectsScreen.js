import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";
import { FlatList } from "react-native";
import Button from "../components/Button.js";
import Message from "../components/Message.js";
import NameModal from "../components/modals/NameModal.js";
import { useModal } from "../components/modals/useModal.js";
import { useQuestions } from "../components/modals/useQuestions.js";
import Page from "../components/Page.js";
import ProjectCard from "../components/projects/ProjectCard.js";
import RoundButton from "../components/RoundButton.js";
import { inBackground } from "../state/failures.js";
import { useApp, useFormat, useProjects } from "../state/hooks.js";
import { createProject, deleteProject, loadProjectCards, openProject } from "../state/projects.js";
import { unusedName } from "../utils/typedNames.js";

export default function ProjectsScreen({ navigation }) {
  const app = useApp();
  const { t } = useFormat();
  const showModal = useModal();
  const { askToDelete } = useQuestions();
  const cards = useProjects((state) => state.cards);
  useFocusEffect(useCallback(() => inBackground(app, loadProjectCards(app)), [app]));

  async function open(projectId) {
    await openProject(app, projectId);
    navigation.navigate("Project", { projectId });
  }

  const askForName = () =>
    showModal(NameModal, {
      title: t("projects.new"),
      initialName: unusedName(
        t("projects.baseName"),
        cards.map((card) => card.name),
      ),
      submitLabel: t("common.create"),
      onSubmit: async (name) => open(await createProject(app, name)),
    });

  const remove = ({ id, name }) => askToDelete(name, () => deleteProject(app, id), t("projects.deleteWarning"));

  return (
    <Page
      isStart
      title={t("projects.title")}
      scrolls={false}
      tools={
        <RoundButton
          icon="settings-outline"
          label={t("settings.title")}
          onPress={() => navigation.navigate("Settings")}
        />
      }
      footer={<Button icon="add" label={t("projects.new")} onPress={askForName} className="flex-1" />}
    >
      <FlatList
        data={cards}
        renderItem={({ item }) => (
          <ProjectCard project={item} onOpen={() => open(item.id)} onDelete={() => remove(item)} />
        )}
        ListEmptyComponent={<Message icon="distance" title={t("projects.emptyTitle")} text={t("projects.empty")} />}
        contentContainerClassName="w-full max-w-page grow gap-3 self-center px-4 pb-4 pt-2"
      />
    </Page>
  );
}
