import { useTranslation } from "react-i18next";
import Button from "#atoms/Button";
import Row from "#atoms/Row";
import StatePanel from "#molecules/StatePanel";

const ImportResult = ({ result, repeatedRowCount, moduleName, onOpenModule, onRestart }) => {
  const { t } = useTranslation();
  const counts = Object.entries({ ...result, repeatedRowCount })
    .filter(([, count]) => count > 0)
    .map(([key, count]) => t(`imports.result.${key}`, { count }));
  return (
    <StatePanel
      tone="good"
      icon="checkmark-circle-outline"
      title={t("imports.result.title")}
      subtitle={counts.join(" · ")}
    >
      <Row wrap>
        <Button variant="light" grow label={t("imports.result.open", { name: moduleName })} onPress={onOpenModule} />
        <Button variant="glass" grow label={t("imports.result.restart")} onPress={onRestart} />
      </Row>
    </StatePanel>
  );
};

export default ImportResult;
