import { Modal } from "react-native";

/** The browser's twin of Dialog.js. Here one Modal can stand inside another, and each keeps the focus to itself. */
export function Dialog({ visible, label, onClose, children }) {
  return (
    <Modal visible={visible} transparent onRequestClose={onClose} aria-label={label}>
      {children}
    </Modal>
  );
}

export const DialogSeries = ({ children }) => children;
