import Banner from "../components/Banner.js";
import ChoiceRow from "../components/ChoiceRow.js";
import MenuModal from "../components/modals/MenuModal.js";
import { useModal } from "../components/modals/useModal.js";
import Page from "../components/Page.js";
import { CAPTURE_LOOKS } from "../components/projects/captureLooks.js";
import { useStartCapture } from "../components/projects/useStartCapture.js";
import { useApp, useFormat } from "../state/hooks.js";

const MODES = ["measure", "room", "element", "scan", "smallObject", "stakeout", "excavation"];
const KINDS_OF_MODE = { element: ["opening", "stairs"], scan: ["terrain", "furniture", "smallObject", "site"] };

export default function NewCaptureScreen() {
  const { t } = useFormat();
  const showModal = useModal();
  const startCapture = useStartCapture();
  const hasLidar = useApp().ar.isDepthSupported();

  function choiceOf(mode) {
    const { name, explanation } = t(`captures.kinds.${mode}`);
    const kinds = KINDS_OF_MODE[mode];
    const onPress = () =>
      kinds ? showModal(MenuModal, { title: name, choices: kinds.map(choiceOf) }) : startCapture(mode);
    return { ...CAPTURE_LOOKS[mode], name, explanation, onPress };
  }

  return (
    <Page title={t("captures.new")}>
      {!hasLidar && <Banner title={t("captures.noLidarTitle")} text={t("captures.noLidar")} />}
      {MODES.map((mode) => (
        <ChoiceRow key={mode} {...choiceOf(mode)} disabled={!hasLidar && mode !== "smallObject"} />
      ))}
    </Page>
  );
}
