import { createContext, useContext } from "react";

export const ModalContext = createContext(null);

/** Gives `showModal(Modal, props)`. The modal also gets `onClose`. */
export const useModal = () => useContext(ModalContext);
