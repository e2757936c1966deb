import { useCallback, useState } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import { dismissNotice } from "../../state/failures.js";
import { useApp } from "../../state/hooks.js";
import NoticeModal from "./NoticeModal.js";
import { ModalContext } from "./useModal.js";

// Modals are views laid over the app. iOS presents one native modal at a time, so with those a failed save could not
// be shown over the form that caused it, nor the share sheet over the export list.
export default function ModalHost({ children }) {
  const app = useApp();
  const notice = useStore(app.notice, (state) => state.message);
  const [modals, setModals] = useState([]);

  const close = (Modal) => setModals((open) => open.filter((entry) => entry.Modal !== Modal));
  const showModal = useCallback(
    (Modal, props) => {
      setModals((open) => [...open.filter((entry) => entry.Modal !== Modal), { Modal, props, key: app.store.newId() }]);
    },
    [app],
  );

  return (
    <ModalContext value={showModal}>
      <View className="flex-1" aria-hidden={modals.length > 0 || Boolean(notice)}>
        {children}
      </View>
      {modals.map(({ Modal, props, key }, index) => (
        <View key={key} className="absolute inset-0" aria-hidden={index < modals.length - 1 || Boolean(notice)}>
          <Modal {...props} onClose={() => close(Modal)} />
        </View>
      ))}
      {notice && <NoticeModal message={notice} onClose={() => dismissNotice(app)} />}
    </ModalContext>
  );
}
