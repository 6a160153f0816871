import { useTranslation } from "react-i18next";
import Row from "#atoms/Row";
import Tag from "#atoms/Tag";
import InlineMessage from "#molecules/InlineMessage";
import SummaryBanner from "#molecules/SummaryBanner";
import { useFormat } from "#src/hooks/useFormat.js";
import ColumnsCard from "../ColumnsCard/ColumnsCard.jsx";
import EntriesCard from "../EntriesCard/EntriesCard.jsx";
import LocationsCard from "../LocationsCard/LocationsCard.jsx";
import ProblemsCard from "../ProblemsCard/ProblemsCard.jsx";
import QuestionsCard from "../QuestionsCard/QuestionsCard.jsx";

const ROW_COUNT_TONES = { imported: "good", repeated: "warning", unassigned: "warning", problem: "danger" };

/** What an import will do, with the controls that correct it. `onCorrect` receives a partial mapping. */
const ImportPreview = ({ preview, isStale, restaurantOptions, onCorrect, onAddRestaurants }) => {
  const { t } = useTranslation();
  const { formatMoney, formatQuantity } = useFormat();
  const { kind, summary, rowCounts, layouts, locations, questions, missingColumns, problems } = preview;
  const hasSeveralFiles = layouts.flatMap((layout) => layout.files).length > 1;
  const hasLocations = locations.some(({ name, nodeId }) => name || nodeId !== preview.nodeId);
  const entryProps = { kind, restaurantOptions: hasLocations ? restaurantOptions : [] };
  const hasTotal = kind === "sales" || Number(summary.total) > 0;

  return (
    <>
      {summary.count > 0 && (
        <SummaryBanner
          icon="cloud-upload-outline"
          figures={[
            hasTotal && { label: t(`imports.kinds.${kind}.total`), value: formatMoney(summary.total) },
            { label: t(`imports.kinds.${kind}.records`), value: formatQuantity(summary.count) },
          ]}
        />
      )}
      <Row wrap gap={6}>
        {Object.entries(rowCounts)
          .filter(([, count]) => count > 0)
          .map(([key, count]) => (
            <Tag key={key} tone={ROW_COUNT_TONES[key]} label={t(`imports.rowCounts.${key}`, { count })} />
          ))}
      </Row>
      {summary.replacedCount > 0 && (
        <InlineMessage
          tone="warning"
          text={t(kind === "sales" ? "imports.replacesDays" : "imports.updatesRecords", {
            count: summary.replacedCount,
            amount: formatMoney(summary.replacedTotal),
          })}
        />
      )}
      {questions.length > 0 && <QuestionsCard questions={questions} onCorrect={onCorrect} />}
      {hasLocations && (
        <LocationsCard
          locations={locations}
          totals={summary.restaurants}
          restaurantOptions={restaurantOptions}
          onCorrect={onCorrect}
          onAddRestaurants={!isStale && onAddRestaurants}
        />
      )}
      <ProblemsCard severity="error" count={rowCounts.problem} problems={problems} showsFile={hasSeveralFiles} />
      {layouts.map((layout, index) => (
        <ColumnsCard
          key={index}
          layout={layout}
          fields={preview.fields}
          missingColumns={missingColumns.filter(({ file }) => file === layout.files[0])}
          showsFiles={layouts.length > 1}
          onCorrect={onCorrect}
        />
      ))}
      <EntriesCard {...entryProps} title={t("imports.entries")} count={summary.count} entries={summary.entries} />
      {summary.replacedCount < summary.count && (
        <EntriesCard
          {...entryProps}
          title={t("imports.replacements")}
          count={summary.replacedCount}
          entries={summary.replacements}
        />
      )}
      <ProblemsCard severity="warning" count={preview.warningCount} problems={problems} showsFile={hasSeveralFiles} />
    </>
  );
};

export default ImportPreview;
