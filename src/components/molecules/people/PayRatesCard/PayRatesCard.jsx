import { useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "#atoms/Button";
import IconButton from "#atoms/IconButton";
import ConfirmDialog from "#molecules/ConfirmDialog";
import ListRow from "#molecules/ListRow";
import SectionCard from "#molecules/SectionCard";
import { useFormat } from "#src/hooks/useFormat.js";

/** An employee's dated rates, newest first. Without `onAdd` and `onRemove` it is read-only. */
const PayRatesCard = ({ employee, getRestaurantName, onAdd, onRemove }) => {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormat();
  const [removedRate, setRemovedRate] = useState(null);
  const describeRate = ({ rate, effectiveDate }) => ({ rate: formatMoney(rate), date: formatDate(effectiveDate) });
  return (
    <>
      <SectionCard title={t("people.payRate")} total={employee.payRate ? formatMoney(employee.payRate) : undefined}>
        {[...employee.payRates].reverse().map((rate) => (
          <ListRow
            key={rate.id}
            title={t("people.fromDate", describeRate(rate))}
            subtitle={rate.nodeId ? getRestaurantName(rate.nodeId) : t("people.allRestaurants")}
            value={formatMoney(rate.rate)}
            trailing={
              onRemove && (
                <IconButton
                  icon="trash-outline"
                  color="muted"
                  label={t("people.removeRate", describeRate(rate))}
                  onPress={() => setRemovedRate(rate)}
                />
              )
            }
          />
        ))}
        {employee.payRates.length === 0 && <ListRow icon="cash-outline" tone="warning" title={t("people.noRate")} />}
        {onAdd && <Button variant="plain" icon="add" label={t("people.addRate")} onPress={onAdd} />}
      </SectionCard>
      {removedRate && (
        <ConfirmDialog
          title={t("people.removeRate", describeRate(removedRate))}
          message={t("people.removeRateExplanation")}
          confirmLabel={t("remove")}
          destructive
          onConfirm={() => onRemove(removedRate.id)}
          onClose={() => setRemovedRate(null)}
        />
      )}
    </>
  );
};

export default PayRatesCard;
