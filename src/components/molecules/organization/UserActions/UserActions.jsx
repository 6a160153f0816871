import { useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "#atoms/Button";
import Row from "#atoms/Row";
import ConfirmDialog from "#molecules/ConfirmDialog";
import ReasonDialog from "#molecules/ReasonDialog";

/** The buttons that resend a user's invitation, disable them or enable them, each with its confirmation. */
const UserActions = ({ user, onResend, onDisable, onEnable }) => {
  const { t } = useTranslation();
  const [dialogName, setDialogName] = useState(null);
  const closeDialog = () => setDialogName(null);
  const { displayName: name, email, status } = user;
  return (
    <Row wrap>
      {status === "invited" && (
        <Button
          variant="secondary"
          icon="mail-outline"
          label={t("users.resend")}
          onPress={() => setDialogName("resend")}
        />
      )}
      {status === "disabled" ? (
        <Button
          variant="secondary"
          icon="lock-open-outline"
          label={t("users.enable")}
          onPress={() => setDialogName("enable")}
        />
      ) : (
        <Button
          variant="danger"
          icon="ban-outline"
          label={t("users.disable")}
          onPress={() => setDialogName("disable")}
        />
      )}
      {dialogName === "resend" && (
        <ConfirmDialog
          title={t("users.resend")}
          message={t("users.resendMessage", { email })}
          confirmLabel={t("users.sendInvitation")}
          onConfirm={onResend}
          onClose={closeDialog}
        />
      )}
      {dialogName === "enable" && (
        <ConfirmDialog
          title={t("users.enableTitle", { name })}
          message={t("users.enableMessage")}
          confirmLabel={t("users.enable")}
          onConfirm={onEnable}
          onClose={closeDialog}
        />
      )}
      {dialogName === "disable" && (
        <ReasonDialog
          title={t("users.disableTitle", { name })}
          message={t("users.disableMessage")}
          confirmLabel={t("users.disable")}
          onConfirm={onDisable}
          onClose={closeDialog}
        />
      )}
    </Row>
  );
};

export default UserActions;
