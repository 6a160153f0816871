import NativeModal from "./NativeModal";

/**
 * A transparent layer above the whole app. Mount it to open it. Android's back button and Escape call `onClose`.
 * @param {boolean} [props.canCloseParent] Set it if this layer can unmount together with the one that contains it.
 *   Such a layer must not open a dropdown, a system picker or a share sheet, which iOS would show beneath it.
 */
const ModalLayer = (props) => <NativeModal {...props} />;

export default ModalLayer;
