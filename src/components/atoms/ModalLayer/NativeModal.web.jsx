import { Modal } from "react-native";

const NativeModal = ({ label, onClose, children }) => (
  <Modal transparent aria-label={label} onRequestClose={onClose}>
    {children}
  </Modal>
);

export default NativeModal;
