import { useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "#atoms/Button";
import Row from "#atoms/Row";
import Text from "#atoms/Text";
import InlineMessage from "#molecules/InlineMessage";
import ReasonDialog from "#molecules/ReasonDialog";
import RecordCard from "#molecules/RecordCard";
import RecordList from "#molecules/RecordList";
import Screen from "#shell/Screen";
import ApiKeyDialog from "#src/components/molecules/sales/ApiKeyDialog/ApiKeyDialog.jsx";
import NewApiKeyCard from "#src/components/molecules/sales/NewApiKeyCard/NewApiKeyCard.jsx";
import { useFormat } from "#src/hooks/useFormat.js";
import { useNodeOptions } from "#src/hooks/useNodeOptions.js";
import { withPermission } from "#src/shell/withPermission.jsx";
import { useRestaurant } from "#src/store/session.js";
import { useApiKeys, useCreateApiKey, useRevokeApiKey } from "../sales/api.js";

const ApiKeysScreen = () => {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const restaurant = useRestaurant();
  const nodeOptions = useNodeOptions();
  const query = useApiKeys();
  const createApiKey = useCreateApiKey();
  const revokeApiKey = useRevokeApiKey();
  const [isCreating, setIsCreating] = useState(false);
  const [createdKey, setCreatedKey] = useState(null);
  const [revokedKey, setRevokedKey] = useState(null);
  const addAction = { icon: "add", label: t("sales.keys.add"), onPress: () => setIsCreating(true) };

  const renderKey = (key) => (
    <RecordCard
      title={key.name}
      subtitle={t("sales.keys.origin", {
        node: nodeOptions.find((option) => option.value === key.nodeId)?.label,
        name: key.createdByName,
      })}
      tone={key.isCreatorDisabled ? "warning" : "action"}
      figure={`••••${key.tokenSuffix}`}
      figureColor="muted"
    >
      {key.isCreatorDisabled && (
        <InlineMessage tone="warning" text={t("sales.keys.creatorDisabled", { name: key.createdByName })} />
      )}
      <Row>
        <Text variant="caption" grow>
          {key.lastUsedAt
            ? t("sales.keys.lastUsed", { time: formatDateTime(key.lastUsedAt) })
            : t("sales.keys.neverUsed")}
        </Text>
        <Button
          variant="danger"
          label={t("sales.keys.revoke")}
          accessibleLabel={t("sales.keys.revokeNamed", { name: key.name })}
          onPress={() => setRevokedKey(key)}
        />
      </Row>
    </RecordCard>
  );

  return (
    <Screen title={t("sales.keys.title")} scroll={false} width="form" actions={[addAction]}>
      <RecordList
        query={query}
        header={
          createdKey ? (
            <NewApiKeyCard apiKey={createdKey} onDismiss={() => setCreatedKey(null)} />
          ) : (
            <InlineMessage text={t("sales.keys.explanation")} />
          )
        }
        empty={{ icon: "key-outline", text: t("sales.keys.empty"), action: addAction }}
        renderCard={renderKey}
      />
      {isCreating && (
        <ApiKeyDialog
          nodeId={restaurant.id}
          nodeOptions={nodeOptions}
          onSave={(values) => createApiKey(values).then(setCreatedKey)}
          onClose={() => setIsCreating(false)}
        />
      )}
      {revokedKey && (
        <ReasonDialog
          title={t("sales.keys.revokeNamed", { name: revokedKey.name })}
          message={t("sales.keys.revokeExplanation")}
          confirmLabel={t("sales.keys.revoke")}
          onConfirm={(reason) => revokeApiKey(revokedKey.id, reason)}
          onClose={() => setRevokedKey(null)}
        />
      )}
    </Screen>
  );
};

export default withPermission("sales.edit", ApiKeysScreen);
