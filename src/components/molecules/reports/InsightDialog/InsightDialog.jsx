import { useTranslation } from "react-i18next";
import Button from "#atoms/Button";
import Grid from "#atoms/Grid";
import InlineMessage from "#molecules/InlineMessage";
import WorkingDialog from "#molecules/WorkingDialog";
import { useFormat } from "#src/hooks/useFormat.js";
import { describeInsight } from "../describeInsight.js";

/** An insight's working and advice. A button is left out when its handler is falsy. */
const InsightDialog = ({ insight, onOpenEvidence, onOpenAction, onClose }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { sentence, rows } = describeInsight(insight, format);
  const translatePart = (part) => t(`reports.insights.${insight.kind}.${part}`);
  return (
    <WorkingDialog
      title={`${translatePart("title")} · ${insight.nodeName}`}
      formula={sentence}
      rows={rows}
      result={insight.amount && { label: t("reports.atStake"), value: format.formatMoney(insight.amount) }}
      note={translatePart("method")}
      onClose={onClose}
    >
      <InlineMessage icon="bulb-outline" text={translatePart("advice")} />
      <Grid gap={8}>
        {onOpenEvidence && <Button variant="secondary" label={translatePart("evidence")} onPress={onOpenEvidence} />}
        {onOpenAction && <Button label={translatePart("action")} onPress={onOpenAction} />}
      </Grid>
    </WorkingDialog>
  );
};

export default InsightDialog;
