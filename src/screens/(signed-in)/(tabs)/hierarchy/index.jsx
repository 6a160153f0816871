import { router, useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import Column from "#atoms/Column";
import { findPlacementError, listMoveTargets } from "#core/organization/placement.js";
import ActionTiles from "#molecules/ActionTiles";
import OptionDialog from "#molecules/OptionDialog";
import ReasonDialog from "#molecules/ReasonDialog";
import Screen from "#shell/Screen";
import MoveDialog from "#src/components/molecules/organization/MoveDialog/MoveDialog.jsx";
import NodeDialog from "#src/components/molecules/organization/NodeDialog/NodeDialog.jsx";
import NodeFormDialog from "#src/components/molecules/organization/NodeFormDialog/NodeFormDialog.jsx";
import TreeCanvas from "#src/components/molecules/organization/TreeCanvas/TreeCanvas.jsx";
import { useNodeOptions } from "#src/hooks/useNodeOptions.js";
import { useNode, usePermission, useSession } from "#src/store/session.js";
import { useArchiveNode, useMovePreview, useSaveNode, useUserCounts } from "./api.js";
import { styles } from "./styles.js";
import UsersScreen from "./users.jsx";

/** The dialog named by `dialog`, which is `{ name, parentId }`, for an existing `node`. */
const NodeDialogs = ({ node, dialog, onSwitch, onClose }) => {
  const { t } = useTranslation();
  const { nodes } = useSession().scope;
  const nodeOptions = useNodeOptions();
  const [parent, newParent] = [useNode(node.parentId), useNode(dialog.parentId)];
  const [canEdit, canEditUsers] = [usePermission("hierarchy.edit"), usePermission("users.edit")];
  const previewQuery = useMovePreview({ nodeId: node.id, parentId: dialog.parentId }, { skip: !newParent });
  const saveNode = useSaveNode();
  const archiveNode = useArchiveNode();
  const targetIds = new Set(listMoveTargets(nodes, node).map(({ id }) => id));

  if (dialog.name === "edit" || dialog.name === "addChild") {
    const editedNode = dialog.name === "edit" ? node : { type: "restaurant", parentId: node.id };
    return <NodeFormDialog node={editedNode} nodes={nodes} onSave={saveNode} onClose={onClose} />;
  }
  if (dialog.name === "chooseParent") {
    return (
      <OptionDialog
        title={t("hierarchy.moveTo")}
        options={nodeOptions.filter(({ value }) => targetIds.has(value))}
        onSelect={(parentId) => onSwitch("move", parentId)}
        onClose={onClose}
      />
    );
  }
  if (dialog.name === "move" && newParent) {
    const moveNode = () => saveNode(node.id, { parentId: newParent.id });
    return (
      <MoveDialog node={node} parent={newParent} previewQuery={previewQuery} onConfirm={moveNode} onClose={onClose} />
    );
  }
  if (dialog.name === "archive") {
    return (
      <ReasonDialog
        title={t("hierarchy.archiveTitle", { name: node.name })}
        message={t("hierarchy.archiveMessage")}
        confirmLabel={t("hierarchy.archive")}
        onConfirm={(reason) => archiveNode(node.id, reason)}
        onClose={onClose}
      />
    );
  }

  const openUsers = () => {
    onClose();
    router.push({ pathname: "/hierarchy/users", params: { nodeId: node.id } });
  };
  const buildAction = (name, icon, label) => canEdit && { icon, label, onPress: () => onSwitch(name) };
  const actions = [
    buildAction("edit", "create-outline", t("edit")),
    canEditUsers && { icon: "people-outline", label: t("users.title"), onPress: openUsers },
    !findPlacementError(node) && buildAction("addChild", "add", t("hierarchy.addBelow")),
    targetIds.size > 0 && buildAction("chooseParent", "move-outline", t("hierarchy.moveTo")),
    parent && buildAction("archive", "archive-outline", t("hierarchy.archive")),
  ];
  return <NodeDialog node={node} parent={parent} actions={actions} onClose={onClose} />;
};

const TreeScreen = () => {
  const { t } = useTranslation();
  const { add: addedType } = useLocalSearchParams();
  const { nodes } = useSession().scope;
  const nodeOptions = useNodeOptions();
  const canEdit = usePermission("hierarchy.edit");
  const [canEditUsers, canEditRoles] = [usePermission("users.edit"), usePermission("roles.edit")];
  const canAdd = canEdit && !findPlacementError(nodes[0]);
  const userCounts = useUserCounts().data?.counts;
  const saveNode = useSaveNode();
  const [dialog, setDialog] = useState(null);
  const dialogNode = useNode(dialog?.nodeId);

  const buildLink = (icon, label, path) => ({ icon, label, onPress: () => router.push(`/hierarchy/${path}`) });
  const links = [
    canEditUsers && buildLink("people-outline", t("users.title"), "users"),
    (canEditUsers || canEditRoles) && buildLink("key-outline", t("roles.title"), "roles"),
    canEdit && buildLink("archive-outline", t("hierarchy.archived"), "archived"),
  ];
  const addAction = canAdd && { icon: "add", label: t("add"), onPress: () => router.setParams({ add: "restaurant" }) };

  return (
    <Screen title={t("navigation.hierarchy")} width="full" scroll={false} actions={[addAction]}>
      <Column style={styles.links}>
        <ActionTiles actions={links} />
      </Column>
      <TreeCanvas
        nodes={nodes}
        nodeOptions={nodeOptions}
        userCounts={userCounts}
        onOpen={(nodeId) => setDialog({ name: "details", nodeId })}
        onMove={canEdit && ((nodeId, parentId) => setDialog({ name: "move", nodeId, parentId }))}
      />
      {dialogNode && (
        <NodeDialogs
          node={dialogNode}
          dialog={dialog}
          onSwitch={(name, parentId) => setDialog({ name, parentId, nodeId: dialogNode.id })}
          onClose={() => setDialog(null)}
        />
      )}
      {canAdd && ["restaurant", "area"].includes(addedType) && (
        <NodeFormDialog
          node={{ type: addedType, parentId: nodes[0].id }}
          nodes={nodes}
          onSave={saveNode}
          onClose={() => router.setParams({ add: undefined })}
        />
      )}
    </Screen>
  );
};

/** A manager of one restaurant has no tree to look at, and starts at its users. */
const HierarchyScreen = () => {
  const hasOneNode = useSession().scope.nodes.length === 1;
  const canEditMore = usePermission(["hierarchy.edit", "roles.edit"]);
  return hasOneNode && !canEditMore ? <UsersScreen /> : <TreeScreen />;
};

export default HierarchyScreen;
