import { useState } from "react";
import { useTranslation } from "react-i18next";
import IconTile from "#atoms/IconTile";
import ConfirmDialog from "#molecules/ConfirmDialog";
import RecordCard from "#molecules/RecordCard";
import RecordList from "#molecules/RecordList";
import Screen from "#shell/Screen";
import { useFormat } from "#src/hooks/useFormat.js";
import { NODE_ICONS } from "#src/hooks/useNodeOptions.js";
import { withPermission } from "#src/shell/withPermission.jsx";
import { useArchivedNodes, useRestoreNode } from "./api.js";

const ArchivedNodesScreen = () => {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const query = useArchivedNodes();
  const restoreNode = useRestoreNode();
  const [selectedNode, setSelectedNode] = useState(null);
  return (
    <Screen title={t("hierarchy.archived")} width="form" scroll={false}>
      <RecordList
        query={query}
        empty={{ icon: "archive-outline", text: t("hierarchy.noArchived") }}
        renderCard={(node) => (
          <RecordCard
            tone="neutral"
            leading={<IconTile icon={NODE_ICONS[node.type]} tone="neutral" />}
            title={node.name}
            subtitle={`${formatDate(node.voidedAt, "medium", node.timezone)} · ${node.voidReason}`}
            onPress={() => setSelectedNode(node)}
          />
        )}
      />
      {selectedNode && (
        <ConfirmDialog
          title={t("hierarchy.restoreTitle", { name: selectedNode.name })}
          message={t("hierarchy.restoreMessage")}
          confirmLabel={t("hierarchy.restore")}
          onConfirm={() => restoreNode(selectedNode.id)}
          onClose={() => setSelectedNode(null)}
        />
      )}
    </Screen>
  );
};

export default withPermission("hierarchy.edit", ArchivedNodesScreen);
