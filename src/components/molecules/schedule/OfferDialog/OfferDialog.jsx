import { useTranslation } from "react-i18next";
import ConfirmDialog from "#molecules/ConfirmDialog";
import ShiftRow from "../ShiftRow/ShiftRow.jsx";

/** @param {"offer"|"claim"|"withdraw"} props.action */
const OfferDialog = ({ shift, action, onConfirm, onClose }) => {
  const { t } = useTranslation();
  const label = t(`schedule.offers.${action}.label`);
  return (
    <ConfirmDialog
      title={label}
      message={t(`schedule.offers.${action}.question`)}
      confirmLabel={label}
      onConfirm={onConfirm}
      onClose={onClose}
    >
      <ShiftRow shift={shift} />
    </ConfirmDialog>
  );
};

export default OfferDialog;
