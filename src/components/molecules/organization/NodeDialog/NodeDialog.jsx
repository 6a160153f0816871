import { useTranslation } from "react-i18next";
import Button from "#atoms/Button";
import Grid from "#atoms/Grid";
import Row from "#atoms/Row";
import Text from "#atoms/Text";
import Dialog from "#molecules/Dialog";
import { useFormat } from "#src/hooks/useFormat.js";

/** A node's settings with the `actions` (Button props; falsy ones are skipped) that the user may take on it. */
const NodeDialog = ({ node, parent, actions, onClose }) => {
  const { t } = useTranslation();
  const { formatMoney, formatPercent, formatTimeOfDay } = useFormat(node);
  const isRestaurant = node.type === "restaurant";
  const facts = [
    parent && [t("hierarchy.parent"), parent.name],
    [t("timezone"), node.timezone.replaceAll("_", " ")],
    isRestaurant && [t("hierarchy.hours"), `${formatTimeOfDay(node.opensAt)} – ${formatTimeOfDay(node.closesAt)}`],
    isRestaurant && [t("hierarchy.dayStart"), formatTimeOfDay(node.dayStart)],
    [t("hierarchy.laborTargetPct"), formatPercent(node.laborTargetPct)],
    [t("hierarchy.salesPerLaborHour"), formatMoney(node.salesPerLaborHour)],
  ];
  return (
    <Dialog title={node.name} onClose={onClose}>
      {facts.filter(Boolean).map(([label, value]) => (
        <Row key={label} justify="space-between">
          <Text color="muted">{label}</Text>
          <Text variant="strong" align="right">
            {value}
          </Text>
        </Row>
      ))}
      <Grid columns={2} gap={8}>
        {actions.filter(Boolean).map((action) => (
          <Button key={action.label} variant="secondary" {...action} />
        ))}
      </Grid>
    </Dialog>
  );
};

export default NodeDialog;
