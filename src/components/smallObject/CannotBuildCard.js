import { useFormat } from "../../state/hooks.js";
import Button from "../Button.js";
import Glass from "../Glass.js";
import Message from "../Message.js";

export default function CannotBuildCard({ onGoOn }) {
  const { t } = useFormat();
  return (
    <Glass className="gap-3 p-3">
      <Message icon="warning" tone="orange" {...t("smallObject.cannotBuild")} className="p-2" />
      <Button icon="camera" label={t("photoModel.takePhotos")} onPress={onGoOn} />
    </Glass>
  );
}
