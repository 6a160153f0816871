import { router, useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import Avatar from "#atoms/Avatar";
import Button from "#atoms/Button";
import Grid from "#atoms/Grid";
import SearchField from "#atoms/SearchField";
import Tag from "#atoms/Tag";
import { filterBySearch, indexBy } from "#core/common/collections.js";
import { outranksRole } from "#core/organization/roles.js";
import { USER_STATUSES } from "#core/organization/schemas.js";
import ChipBar from "#molecules/ChipBar";
import RecordCard from "#molecules/RecordCard";
import RecordList from "#molecules/RecordList";
import SelectField from "#molecules/SelectField";
import Screen from "#shell/Screen";
import UserActions from "#src/components/molecules/organization/UserActions/UserActions.jsx";
import UserFormDialog from "#src/components/molecules/organization/UserFormDialog/UserFormDialog.jsx";
import { useNodeOptions } from "#src/hooks/useNodeOptions.js";
import { withPermission } from "#src/shell/withPermission.jsx";
import { useToast } from "#src/store/device.js";
import { useRestaurant, useSession } from "#src/store/session.js";
import { getRoleName } from "#src/utils/roles.js";
import { useDisableUser, useResendInvitation, useRoles, useSaveUser, useUsers } from "./api.js";

const STATUS_TONES = { active: "good", invited: "warning", disabled: "neutral" };

const UserDialog = ({ user, roles, onClose }) => {
  const { t, i18n } = useTranslation();
  const nodeOptions = useNodeOptions();
  const showToast = useToast();
  const saveUser = useSaveUser();
  const disableUser = useDisableUser();
  const resendInvitation = useResendInvitation();
  const announceInvitation = ({ email }) => showToast(t("users.invitationSent", { email }));
  const submitUser = async (id, values) => {
    const saved = await saveUser(id, values);
    if (saved.email !== user.email) announceInvitation(saved);
  };
  return (
    <UserFormDialog user={user} roles={roles} nodeOptions={nodeOptions} onSave={submitUser} onClose={onClose}>
      {Boolean(user.id) && (
        <UserActions
          user={user}
          onResend={() => resendInvitation(user.id, { language: i18n.language }).then(announceInvitation).then(onClose)}
          onDisable={(reason) => disableUser(user.id, reason).then(onClose)}
          onEnable={() => saveUser(user.id, { status: "active" }).then(onClose)}
        />
      )}
    </UserFormDialog>
  );
};

const UsersScreen = () => {
  const { t } = useTranslation();
  const { scope, role: ownRole } = useSession();
  const { nodeId } = useLocalSearchParams();
  const restaurant = useRestaurant();
  const nodeOptions = useNodeOptions();
  const showToast = useToast();
  const query = useUsers({ nodeId });
  const roles = useRoles().data ?? [];
  const [searchText, setSearchText] = useState("");
  const [status, setStatus] = useState(null);
  const [editedUser, setEditedUser] = useState(null);

  const [rolesById, nodesById] = [indexBy(roles), indexBy(scope.nodes)];
  const grantableRoles = roles.filter((role) => !outranksRole(role, ownRole));
  const getUserRoleName = ({ roleId }) => (rolesById.has(roleId) ? getRoleName(rolesById.get(roleId)) : "–");
  const getNodeName = (user) => nodesById.get(user.nodeId)?.name ?? t("hierarchy.archived");
  const buildStatusTag = (user) => ({ label: t(`users.statuses.${user.status}`), tone: STATUS_TONES[user.status] });
  const users = filterBySearch(
    (query.data ?? []).filter((user) => !status || user.status === status),
    searchText,
    (user) => `${user.displayName} ${user.email} ${getUserRoleName(user)}`,
  );

  const openUser = (user) => {
    const role = rolesById.get(user.roleId);
    if (role && outranksRole(role, ownRole)) showToast(t("errors.user_outranks_caller"), { tone: "danger" });
    else setEditedUser(user);
  };
  const newUser = { nodeId: nodeId ?? restaurant.id, roleId: grantableRoles.find((role) => role.key === "crew")?.id };
  const inviteAction = roles.length > 0 && {
    icon: "person-add-outline",
    label: t("users.invite"),
    onPress: () => setEditedUser(newUser),
  };
  const statusOptions = USER_STATUSES.map((value) => ({ value, label: t(`users.statuses.${value}`) }));

  const header = (
    <>
      <Grid columns={nodeOptions.length > 1 ? [1, 2, 2] : 1}>
        <SearchField value={searchText} onChange={setSearchText} />
        {nodeOptions.length > 1 && (
          <SelectField
            label={t("chooseNode")}
            hideLabel
            options={nodeOptions}
            value={nodeId ?? scope.nodeId}
            onChange={(value) => router.setParams({ nodeId: value })}
          />
        )}
      </Grid>
      <ChipBar
        label={t("status")}
        options={[{ value: null, label: t("all") }, ...statusOptions]}
        value={status}
        onChange={setStatus}
      />
    </>
  );
  return (
    <Screen title={t("users.title")} scroll={false} actions={[inviteAction]}>
      <RecordList
        query={query}
        records={users}
        footer={
          inviteAction &&
          users?.length > 0 && <Button variant="secondary" {...inviteAction} label={t("users.inviteTitle")} />
        }
        header={header}
        empty={{
          icon: "people-outline",
          text: query.data?.length ? t("noMatches") : t("users.empty"),
          action: inviteAction,
        }}
        columns={[
          { label: t("name"), flex: 3, render: (user) => user.displayName },
          { label: t("signIn.email"), flex: 4, render: (user) => user.email },
          { label: t("users.role"), flex: 3, render: getUserRoleName },
          { label: t("users.node"), flex: 3, render: getNodeName },
          { label: t("status"), flex: 2, align: "right", render: (user) => <Tag {...buildStatusTag(user)} /> },
        ]}
        onPressRecord={openUser}
        renderCard={(user) => (
          <RecordCard
            leading={<Avatar name={user.displayName} />}
            title={user.displayName}
            subtitle={`${getUserRoleName(user)} · ${getNodeName(user)}`}
            tone={user.status === "active" ? "action" : STATUS_TONES[user.status]}
            tags={[user.status !== "active" && buildStatusTag(user)]}
            onPress={() => openUser(user)}
          />
        )}
      />
      {editedUser && <UserDialog user={editedUser} roles={grantableRoles} onClose={() => setEditedUser(null)} />}
    </Screen>
  );
};

export default withPermission("users.edit", UsersScreen);
