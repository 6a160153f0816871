import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "#atoms/Button";
import Column from "#atoms/Column";
import SearchField from "#atoms/SearchField";
import Text from "#atoms/Text";
import { filterBySearch } from "#core/common/collections.js";
import { listPayPeriods } from "#core/payroll/periods.js";
import InlineMessage from "#molecules/InlineMessage";
import PeriodPicker from "#molecules/PeriodPicker";
import RecordCard from "#molecules/RecordCard";
import RecordList from "#molecules/RecordList";
import SummaryBanner from "#molecules/SummaryBanner";
import Screen from "#shell/Screen";
import PayrollWorkingDialog from "#src/components/molecules/payroll/PayrollWorkingDialog/PayrollWorkingDialog.jsx";
import PeriodClosing from "#src/components/molecules/payroll/PeriodClosing/PeriodClosing.jsx";
import FirstRateDialog from "#src/components/molecules/people/FirstRateDialog/FirstRateDialog.jsx";
import FlagList from "#src/components/molecules/time-clock/FlagList/FlagList.jsx";
import { useAction } from "#src/hooks/useAction.js";
import { useFormat } from "#src/hooks/useFormat.js";
import { useToday } from "#src/hooks/useNow.js";
import { shareCsv } from "#src/services/files.js";
import PayRulesNote from "#src/shell/payroll/PayRulesNote/PayRulesNote.jsx";
import { usePermission, useRestaurants, useSelectedNode, useSession } from "#src/store/session.js";
import { describeFailure } from "#src/utils/problems.js";
import { useClosePeriod, useFetchPayrollCsv, usePayroll, usePayrollWorking, useReopenPeriod } from "./api.js";
import { useSaveEmployee } from "../people/api.js";
import { openTimesheet } from "../time-clock/links.js";

const SEARCHABLE_ROW_COUNT = 10;

/** Each problem opens what fixes it: the timesheet, or a dialog for the missing rate. */
const PayrollProblems = ({ problems }) => {
  const { t } = useTranslation();
  const restaurants = useRestaurants();
  const canEditTime = usePermission("time.edit");
  const canEditPeople = usePermission("people.edit");
  const canSetPay = usePermission("people.pay") && canEditPeople;
  const saveEmployee = useSaveEmployee();
  const [unratedProblem, setUnratedProblem] = useState(null);

  const getPressHandler = (problem) => {
    if (problem.kind === "closedWithoutRate") return undefined;
    if (problem.kind === "missingRate") return canSetPay ? () => setUnratedProblem(problem) : undefined;
    return canEditTime ? () => openTimesheet(problem) : undefined;
  };
  return (
    <>
      <FlagList
        title={t("payroll.problems")}
        flags={problems}
        getTimezone={(nodeId) => restaurants.find(({ id }) => id === nodeId)?.timezone}
        getPressHandler={getPressHandler}
      />
      {unratedProblem && (
        <FirstRateDialog
          name={unratedProblem.employee}
          onSave={({ rate }) => saveEmployee(unratedProblem.employeeId, { payRate: rate })}
          onClose={() => setUnratedProblem(null)}
        />
      )}
    </>
  );
};

const EmployeeWorking = ({ row: { employeeId, employee }, params, onClose }) => {
  const query = usePayrollWorking({ ...params, employeeId });
  const canEditTime = usePermission("time.edit");
  const showTimesheet = () => {
    onClose();
    openTimesheet({ employeeId, date: query.data?.weeks[0]?.weekStart ?? params.from });
  };
  return (
    <PayrollWorkingDialog
      title={employee}
      query={query}
      onOpenTimesheet={canEditTime && showTimesheet}
      onClose={onClose}
    >
      <PayRulesNote />
    </PayrollWorkingDialog>
  );
};

const ExportButton = ({ name, node, period, ...buttonProps }) => {
  const fetchCsv = useFetchPayrollCsv();
  const [exportCsv, isExporting] = useAction(async () => {
    const csv = await fetchCsv(name, { nodeId: node.id, ...period });
    await shareCsv(`${name} ${node.name.slice(0, 40)} ${period.from} ${period.to}.csv`, csv);
  });
  return <Button grow loading={isExporting} onPress={exportCsv} {...buttonProps} />;
};

const PayrollScreen = () => {
  const { t } = useTranslation();
  const node = useSelectedNode();
  const today = useToday(node);
  const { formatDate, formatHours, formatMoney } = useFormat();
  const payPeriods = listPayPeriods(today, useSession().organization.workweekStartDay);
  const [period, setPeriod] = useState(payPeriods.lastWeek);
  const [searchText, setSearchText] = useState("");
  const [selectedRow, setSelectedRow] = useState(null);
  const params = { nodeId: node.id, ...period };
  const query = usePayroll(params);
  const closePeriod = useClosePeriod();
  const reopenPeriod = useReopenPeriod();
  const { data: rows = [], problems = [], closedPeriods = [], totals, isClosed } = query.data ?? {};

  const formatPay = (amount) => (amount ? formatMoney(amount) : "—");
  const presets = Object.entries(payPeriods).map(([key, range]) => ({ ...range, label: t(`payroll.periods.${key}`) }));
  const figures = totals && [
    totals.gross && {
      label: t("payroll.gross"),
      value: formatMoney(totals.gross),
      caption: t("people.count", { count: rows.length }),
    },
    {
      label: t("payroll.hours"),
      value: formatHours(totals.hours),
      caption: t("timeClock.overtime", { hours: formatHours(totals.overtimeHours) }),
    },
  ];
  const header = (
    <>
      <Column gap={4}>
        <PeriodPicker value={period} presets={presets} onChange={setPeriod} />
        <PeriodClosing
          rangeText={`${formatDate(period.from, "short")} – ${formatDate(period.to)}`}
          closedPeriods={closedPeriods}
          onClose={rows.length > 0 && !isClosed && period.to < today && (() => closePeriod(params))}
          onReopen={reopenPeriod}
        />
      </Column>
      {query.problem?.status === 422 && <InlineMessage tone="danger" text={describeFailure(query.problem)} />}
      <PayrollProblems problems={problems} />
      {rows.length > 0 && <SummaryBanner icon="wallet-outline" figures={figures} />}
      {rows.length > 0 && <Text variant="caption">{t("payroll.noTipsOrTaxes")}</Text>}
      {(rows.length > SEARCHABLE_ROW_COUNT || searchText !== "") && (
        <SearchField value={searchText} onChange={setSearchText} />
      )}
    </>
  );
  const footer = rows.length > 0 && (
    <>
      <ExportButton
        name="payroll-detail"
        node={node}
        period={period}
        variant="secondary"
        label={t("payroll.exportDetail")}
      />
      <ExportButton name="payroll" node={node} period={period} icon="share-outline" label={t("exportCsv")} />
    </>
  );
  const addTimeAction = usePermission("time.edit") && {
    label: t("timeClock.addWorkedTime"),
    onPress: () => router.push({ pathname: "/time-clock/worked-time", params: { date: period.from } }),
  };

  return (
    <Screen title={t("navigation.payroll")} nodePicker="any" scroll={false} footer={footer}>
      <RecordList
        query={query}
        records={filterBySearch(rows, searchText, (row) => row.employee)}
        getKey={(row) => row.employeeId}
        header={header}
        empty={
          searchText
            ? { icon: "search-outline", text: t("noMatches") }
            : { icon: "wallet-outline", text: t("payroll.empty"), action: addTimeAction }
        }
        columns={[
          { label: t("payroll.employee"), flex: 2, render: (row) => row.employee },
          { label: t("payroll.regularHours"), align: "right", render: (row) => formatHours(row.regularHours) },
          { label: t("payroll.overtimeHours"), align: "right", render: (row) => formatHours(row.overtimeHours) },
          { label: t("payroll.rate"), align: "right", render: (row) => formatPay(row.rate) },
          { label: t("payroll.gross"), align: "right", render: (row) => formatPay(row.gross) },
        ]}
        onPressRecord={setSelectedRow}
        renderCard={(row) => (
          <RecordCard
            title={row.employee}
            subtitle={t("payroll.hoursSplit", {
              regular: formatHours(row.regularHours),
              overtime: formatHours(row.overtimeHours),
            })}
            tone={row.rate === null ? "warning" : "action"}
            figure={formatPay(row.gross)}
            figureCaption={row.rate && t("payroll.atRate", { rate: formatMoney(row.rate) })}
            onPress={() => setSelectedRow(row)}
          />
        )}
      />
      {selectedRow && <EmployeeWorking row={selectedRow} params={params} onClose={() => setSelectedRow(null)} />}
    </Screen>
  );
};

export default PayrollScreen;
