import { useTranslation } from "react-i18next";
import Avatar from "#atoms/Avatar";
import ConfirmDialog from "#molecules/ConfirmDialog";
import InlineMessage from "#molecules/InlineMessage";
import ListRow from "#molecules/ListRow";
import QueryState from "#molecules/QueryState";
import SectionCard from "#molecules/SectionCard";
import { getRoleName } from "#src/utils/roles.js";

const renderUsers = (title, users) =>
  users.length > 0 && (
    <SectionCard title={title} total={users.length}>
      {users.map(({ id, displayName, role }) => (
        <ListRow key={id} leading={<Avatar name={displayName} />} title={displayName} subtitle={getRoleName(role)} />
      ))}
    </SectionCard>
  );

/** Confirms moving `node` under `parent`, with the users from `previewQuery` who gain and lose access. */
const MoveDialog = ({ node, parent, previewQuery, onConfirm, onClose }) => {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      title={t("hierarchy.moveTitle", { name: node.name })}
      message={t("hierarchy.moveMessage", { name: node.name, parent: parent.name })}
      confirmLabel={t("hierarchy.move")}
      onConfirm={onConfirm}
      onClose={onClose}
    >
      <QueryState query={previewQuery}>
        {({ gaining, losing }) => (
          <>
            {renderUsers(t("hierarchy.gaining"), gaining)}
            {renderUsers(t("hierarchy.losing"), losing)}
            {gaining.length + losing.length === 0 && <InlineMessage text={t("hierarchy.sameAccess")} />}
          </>
        )}
      </QueryState>
    </ConfirmDialog>
  );
};

export default MoveDialog;
