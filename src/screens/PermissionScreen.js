import { useEffect, useState } from "react";
import { View } from "react-native";
import Button from "../components/Button.js";
import Message from "../components/Message.js";
import Page from "../components/Page.js";
import { useFormat, useServices } from "../state/hooks.js";

/**
 * Stands before every screen that uses the camera, and shows that screen once the camera may be used.
 * It asks only once: iOS restarts the app when the permission is changed in Settings.
 */
export default function PermissionScreen({ children }) {
  const { t } = useFormat();
  const { cameraPermission } = useServices();
  const [isGranted, setGranted] = useState(null);
  useEffect(() => {
    cameraPermission.request().then(setGranted, () => setGranted(false));
  }, [cameraPermission]);

  if (isGranted === null) return <View className="flex-1 bg-ink" />;
  if (isGranted) return children;
  return (
    <Page
      title={t("ar.camera")}
      footer={<Button label={t("ar.openSettings")} onPress={cameraPermission.openSettings} className="flex-1" />}
    >
      <Message icon="camera" title={t("ar.permissionTitle")} text={t("ar.permission")} />
    </Page>
  );
}
