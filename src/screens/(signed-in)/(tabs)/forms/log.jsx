import { router, useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "#atoms/Button";
import { periodQuerySchema } from "#core/common/fields.js";
import { getRecentPeriod } from "#core/common/time.js";
import { buildLogCsv, buildLogHtml, summarizeLog } from "#core/forms/inspectionLog.js";
import PeriodPicker from "#molecules/PeriodPicker";
import RecordList from "#molecules/RecordList";
import SelectField from "#molecules/SelectField";
import SummaryBanner from "#molecules/SummaryBanner";
import Screen from "#shell/Screen";
import AssignmentCard, {
  buildAssignmentColumns,
} from "#src/components/molecules/forms/AssignmentCard/AssignmentCard.jsx";
import ScoreDialog from "#src/components/molecules/forms/ScoreDialog/ScoreDialog.jsx";
import { useAction } from "#src/hooks/useAction.js";
import { useFormat } from "#src/hooks/useFormat.js";
import { useToday } from "#src/hooks/useNow.js";
import { printHtml, shareCsv } from "#src/services/files.js";
import { withPermission } from "#src/shell/withPermission.jsx";
import { useRestaurant } from "#src/store/session.js";
import { useFormLog, useTemplates } from "./api.js";

const DEFAULT_DAY_COUNT = 28;

const openResult = ({ id }) => router.push(`/forms/results/${id}`);

const LogSummary = ({ log }) => {
  const { t } = useTranslation();
  const { formatQuantity } = useFormat();
  const [isExplaining, setIsExplaining] = useState(false);
  const summary = summarizeLog(log);
  const figures = [
    { label: t("navigation.forms"), value: formatQuantity(summary.formCount) },
    {
      label: t("forms.score"),
      value: `${formatQuantity(summary.score)}%`,
      caption: t("forms.failedCount", { count: summary.failedCount }),
      onPress: () => setIsExplaining(true),
    },
  ];
  return (
    <>
      <SummaryBanner icon="shield-checkmark-outline" figures={figures} />
      {isExplaining && <ScoreDialog figures={summary} onClose={() => setIsExplaining(false)} />}
    </>
  );
};

const LogScreen = () => {
  const { t } = useTranslation();
  const restaurant = useRestaurant();
  const helpers = { t, format: useFormat(restaurant) };
  const today = useToday(restaurant);
  const { from, to, templateId: selectedId } = useLocalSearchParams();
  const period = periodQuerySchema.isValidSync({ from, to }) ? { from, to } : getRecentPeriod(today, DEFAULT_DAY_COUNT);
  const templates = (useTemplates(restaurant.id).data ?? []).filter(({ confidential }) => !confidential);
  // The selection lapses when the picker moves to a restaurant without that template.
  const templateId = templates.find(({ id }) => id === selectedId)?.id;
  const query = useFormLog({ nodeId: restaurant.id, ...period, templateId });
  const log = query.data;
  const hasResults = log?.data.length > 0;

  const [printLog, isPrinting] = useAction(() => printHtml(buildLogHtml(log, { restaurant, period }, helpers)));
  const [exportLog, isExporting] = useAction(() =>
    shareCsv(
      `${t("forms.log.title")} ${restaurant.name} ${period.from} ${period.to}.csv`,
      buildLogCsv(log, restaurant, helpers),
    ),
  );
  const footer = (
    <>
      <Button
        grow
        variant="secondary"
        icon="download-outline"
        label={t("exportCsv")}
        disabled={!hasResults}
        loading={isExporting}
        onPress={exportLog}
      />
      <Button
        grow
        icon="print-outline"
        label={t("forms.log.print")}
        disabled={!hasResults}
        loading={isPrinting}
        onPress={printLog}
      />
    </>
  );

  return (
    <Screen title={t("forms.log.title")} nodePicker="restaurant" scroll={false} footer={footer}>
      <RecordList
        query={query}
        records={[...(log?.data ?? [])].reverse().map((result) => ({ ...result, timezone: restaurant.timezone }))}
        header={
          <>
            <PeriodPicker value={period} today={today} onChange={(nextPeriod) => router.setParams(nextPeriod)} />
            <SelectField
              label={t("forms.log.columns.form")}
              hideLabel
              options={[
                { value: "", label: t("forms.log.allForms") },
                ...templates.map(({ id, title }) => ({ value: id, label: title })),
              ]}
              value={templateId ?? ""}
              onChange={(id) => router.setParams({ templateId: id })}
            />
            {hasResults && <LogSummary log={log} />}
          </>
        }
        empty={{ icon: "document-text-outline", text: t("forms.log.empty") }}
        columns={buildAssignmentColumns(helpers, { showsScore: true })}
        onPressRecord={openResult}
        renderCard={(result) => <AssignmentCard assignment={result} onPress={() => openResult(result)} />}
      />
    </Screen>
  );
};

export default withPermission("forms.assign", LogScreen);
