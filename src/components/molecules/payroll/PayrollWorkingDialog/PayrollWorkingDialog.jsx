import { useTranslation } from "react-i18next";
import Button from "#atoms/Button";
import Column from "#atoms/Column";
import Text from "#atoms/Text";
import Dialog from "#molecules/Dialog";
import ListRow from "#molecules/ListRow";
import QueryState from "#molecules/QueryState";
import SectionCard from "#molecules/SectionCard";
import SummaryBanner from "#molecules/SummaryBanner";
import { useFormat } from "#src/hooks/useFormat.js";

/** How one employee's payroll row was worked out. `query` reads /payroll/working. */
const PayrollWorkingDialog = ({ title, query, onOpenTimesheet, onClose, children }) => {
  const { t } = useTranslation();
  const { formatDate, formatHours, formatMoney } = useFormat();

  const describeHours = ({ regularHours, overtimeHours }) =>
    t("payroll.hoursSplit", { regular: formatHours(regularHours), overtime: formatHours(overtimeHours) });
  const formatTotal = ({ gross, hours }) =>
    gross ? formatMoney(gross) : t("timeClock.hours", { hours: formatHours(hours) });

  const renderWeek = (week) => (
    <Column key={week.weekStart} gap={6}>
      <SectionCard title={t("payroll.weekOf", { date: formatDate(week.weekStart, "short") })} total={formatTotal(week)}>
        {week.lines.map((line) => (
          <ListRow
            key={line.date + line.nodeId}
            title={formatDate(line.date, "weekday")}
            subtitle={`${line.restaurant}\n${describeHours(line)}`}
            value={formatTotal(line)}
            valueCaption={line.rate && t("payroll.atRate", { rate: formatMoney(line.rate) })}
          />
        ))}
      </SectionCard>
      <Text variant="caption">{t("payroll.weekHours", { hours: formatHours(week.weekHours) })}</Text>
      {Boolean(week.averageRate) && Number(week.overtimeHours) > 0 && (
        <Text variant="caption">
          {t("payroll.premium", { hours: formatHours(week.overtimeHours), rate: formatMoney(week.averageRate) })}
        </Text>
      )}
      {week.adjustment && (
        <Text variant="caption">
          {t("payroll.adjustment", {
            hours: formatHours(week.adjustment.overtimeHours),
            amount: week.adjustment.gross ? formatMoney(week.adjustment.gross) : "—",
          })}
        </Text>
      )}
    </Column>
  );
  const renderWorking = (working) => (
    <>
      <SummaryBanner
        icon="wallet-outline"
        figures={[
          {
            label: t(working.gross ? "payroll.gross" : "total"),
            value: formatTotal(working),
            caption: describeHours(working),
          },
        ]}
      />
      {working.weeks.map(renderWeek)}
      {children}
    </>
  );

  const footer = onOpenTimesheet && (
    <Button variant="secondary" label={t("payroll.openTimesheet")} onPress={onOpenTimesheet} />
  );
  return (
    <Dialog title={title} footer={footer} onClose={onClose}>
      <QueryState query={query}>{renderWorking}</QueryState>
    </Dialog>
  );
};

export default PayrollWorkingDialog;
