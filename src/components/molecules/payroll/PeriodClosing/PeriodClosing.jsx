import { useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "#atoms/Button";
import Row from "#atoms/Row";
import Text from "#atoms/Text";
import ConfirmDialog from "#molecules/ConfirmDialog";
import InlineMessage from "#molecules/InlineMessage";
import ReasonDialog from "#molecules/ReasonDialog";
import { styles } from "./styles.js";

/** The closed periods that overlap a payroll, with the actions that close and reopen. `onClose` is optional. */
const PeriodClosing = ({ closedPeriods, rangeText, onClose, onReopen }) => {
  const { t } = useTranslation();
  const [isClosing, setIsClosing] = useState(false);
  const [reopenedPeriod, setReopenedPeriod] = useState(null);
  return (
    <>
      <Row wrap justify="space-between" style={styles.heading}>
        <Text variant="title">{rangeText}</Text>
        {onClose && (
          <Button
            variant="plain"
            icon="lock-closed-outline"
            label={t("payroll.close")}
            onPress={() => setIsClosing(true)}
          />
        )}
      </Row>
      {closedPeriods.map((period) => (
        <InlineMessage
          key={period.id}
          icon="lock-closed-outline"
          text={t("payroll.closedBy", {
            from: period.from,
            to: period.to,
            node: period.nodeName,
            name: period.closedByName,
          })}
          action={period.canReopen && { label: t("payroll.reopen"), onPress: () => setReopenedPeriod(period) }}
        />
      ))}
      {isClosing && (
        <ConfirmDialog
          title={t("payroll.close")}
          message={t("payroll.closeExplanation", { range: rangeText })}
          confirmLabel={t("payroll.close")}
          onConfirm={onClose}
          onClose={() => setIsClosing(false)}
        />
      )}
      {reopenedPeriod && (
        <ReasonDialog
          title={t("payroll.reopen")}
          message={t("payroll.reopenExplanation")}
          confirmLabel={t("payroll.reopen")}
          onConfirm={(reason) => onReopen(reopenedPeriod.id, reason)}
          onClose={() => setReopenedPeriod(null)}
        />
      )}
    </>
  );
};

export default PeriodClosing;
