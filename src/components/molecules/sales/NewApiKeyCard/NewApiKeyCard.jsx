import { useTranslation } from "react-i18next";
import Button from "#atoms/Button";
import Column from "#atoms/Column";
import Text from "#atoms/Text";
import InlineMessage from "#molecules/InlineMessage";
import SectionCard from "#molecules/SectionCard";
import { styles } from "./styles.js";

const CopyableValue = ({ label, value }) => (
  <Column gap={4}>
    <Text variant="label">{label}</Text>
    <Text selectable style={styles.value}>
      {value}
    </Text>
  </Column>
);

/** Everything that an integrator needs from a key that was just created. */
const NewApiKeyCard = ({ apiKey: { name, token, endpoint, restaurants }, onDismiss }) => {
  const { t } = useTranslation();
  return (
    <SectionCard title={name} padded>
      <InlineMessage tone="warning" text={t("sales.keys.copyNow")} />
      <CopyableValue label={t("sales.keys.token")} value={token} />
      <CopyableValue label={t("sales.keys.endpoint")} value={endpoint} />
      {restaurants.map((restaurant) => (
        <CopyableValue
          key={restaurant.id}
          label={t("sales.keys.nodeId", { name: restaurant.name })}
          value={restaurant.id}
        />
      ))}
      <Button label={t("sales.keys.copied")} onPress={onDismiss} />
    </SectionCard>
  );
};

export default NewApiKeyCard;
