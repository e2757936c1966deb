import { useCallback, useEffect, useState } from "react";
import { Keyboard, View } from "react-native";
import { useStore } from "zustand";
import { dismissNotice } from "../../state/failures.js";
import { useApp } from "../../state/hooks.js";
import NoticeModal from "./NoticeModal.js";
import { ModalContext } from "./useModal.js";

// Unless it is kept, a phone makes this view only while it is covered, and each time takes all that is in it out of
// the window and puts it back: in the middle of a screen's transition, and with the loss of the keyboard.
function Layer({ isCovered, children }) {
  return (
    <View collapsable={false} className="absolute inset-0" aria-hidden={isCovered}>
      {children}
    </View>
  );
}

// Modals are views laid over the app. iOS presents one native modal at a time, so with those a failed save could not
// be shown over the form that caused it, nor the share sheet over the export list.
export default function ModalHost({ children }) {
  const app = useApp();
  const notice = useStore(app.notice, (state) => state.message);
  const [modals, setModals] = useState([]);

  const close = (Modal) => setModals((open) => open.filter((entry) => entry.Modal !== Modal));
  const showModal = useCallback(
    (Modal, props) => {
      // A modal makes room only for a keyboard that opens after it.
      Keyboard.dismiss();
      setModals((open) => [...open.filter((entry) => entry.Modal !== Modal), { Modal, props, key: app.store.newId() }]);
    },
    [app],
  );
  useEffect(() => {
    if (notice) Keyboard.dismiss();
  }, [notice]);

  return (
    <ModalContext value={showModal}>
      <Layer isCovered={modals.length > 0 || Boolean(notice)}>{children}</Layer>
      {modals.map(({ Modal, props, key }, index) => (
        <Layer key={key} isCovered={index < modals.length - 1 || Boolean(notice)}>
          <Modal {...props} onClose={() => close(Modal)} />
        </Layer>
      ))}
      {notice && <NoticeModal message={notice} onClose={() => dismissNotice(app)} />}
    </ModalContext>
  );
}
