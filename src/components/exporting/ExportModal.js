import { useEffect, useState } from "react";
import { filesOf, shareCapture } from "../../state/exporting/sharing.js";
import { useApp, useFormat, useProjects, useRecord } from "../../state/hooks.js";
import ChoiceRow from "../ChoiceRow.js";
import SheetModal from "../modals/SheetModal.js";
import { useModal } from "../modals/useModal.js";
import ProgressBar from "../ProgressBar.js";
import ScreenshotModal from "./ScreenshotModal.js";

const LOOKS = {
  pdf: { icon: "document-text-outline", tone: "red" },
  csv: { icon: "grid-outline", tone: "cyan" },
  dxf: { icon: "room", tone: "blue" },
  photos: { icon: "images-outline", tone: "pink" },
};
const MODEL_LOOK = { icon: "cube-outline", tone: "violet" };

/** The files that a capture can be shared as. Closing it cancels a file that is being written. */
export default function ExportModal({ captureId, onClose }) {
  const app = useApp();
  const format = useFormat();
  const { t } = format;
  const showModal = useModal();
  const project = useProjects((state) => state.project);
  const record = useRecord(captureId);
  const [writing, setWriting] = useState(null);
  const [percent, setPercent] = useState(0);
  useEffect(() => () => writing?.abort(), [writing]);

  async function share(formatName) {
    const controller = new AbortController();
    const onProgress = (fraction) => setPercent(Math.round(100 * fraction));
    setWriting(controller);
    try {
      await shareCapture(app, captureId, formatName, format, { signal: controller.signal, onProgress });
    } finally {
      setWriting(null);
      setPercent(0);
    }
  }

  return (
    <SheetModal title={record.capture.name} onClose={onClose}>
      {percent > 0 && <ProgressBar label={t("exporting.writing")} fraction={percent / 100} />}
      {Object.entries(filesOf(project, record)).map(([formatName, { caveatKey }]) => (
        <ChoiceRow
          key={formatName}
          {...(LOOKS[formatName] ?? MODEL_LOOK)}
          {...t(`exporting.formats.${formatName}`)}
          {...(caveatKey && { explanation: t(caveatKey) })}
          disabled={Boolean(writing)}
          onPress={() => share(formatName)}
        />
      ))}
      {record.snapshots.length > 0 && (
        <ChoiceRow
          icon="image-outline"
          tone="pink"
          {...t("exporting.formats.screenshot")}
          disabled={Boolean(writing)}
          onPress={() => showModal(ScreenshotModal, { captureId })}
        />
      )}
    </SheetModal>
  );
}
