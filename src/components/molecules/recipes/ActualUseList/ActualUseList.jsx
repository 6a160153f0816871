import { useState } from "react";
import { useTranslation } from "react-i18next";
import Text from "#atoms/Text";
import { addActualUse } from "#core/recipes/actualUse.js";
import ListRow from "#molecules/ListRow";
import RecordCard from "#molecules/RecordCard";
import RecordList from "#molecules/RecordList";
import SectionCard from "#molecules/SectionCard";
import WorkingDialog from "#molecules/WorkingDialog";
import { useFormat } from "#src/hooks/useFormat.js";

const getAmountColor = (amount) => (Number(amount) < 0 ? "danger" : "good");

const isEstimated = (row) => row.methods.some((method) => method !== "recipe");

/** Each counted item's actual use beside its theoretical use. `query` is the unexplained-loss report. */
const ActualUseList = ({ query, header }) => {
  const { t } = useTranslation();
  const { formatQuantity, formatSignedMoney, formatSignedQuantity } = useFormat();
  const [openRow, setOpenRow] = useState(null);
  const rows = query.data?.data.map(addActualUse);
  const total = query.data?.total;
  const formatActual = (row) => `${formatQuantity(row.actualUse)} ${row.unit}`;
  const formatTheoretical = (row) => `${formatQuantity(row.expectedUse)} ${row.unit}`;
  const quantityColumns = [
    { label: t("recipes.theoreticalUse"), align: "right", render: formatTheoretical },
    { label: t("recipes.actualUse"), align: "right", render: formatActual },
    {
      label: t("recipes.unexplained"),
      align: "right",
      render: (row) => `${formatSignedQuantity(row.unexplained)} ${row.unit}`,
    },
  ];
  const renderValue = (row) => (
    <Text variant="strong" color={getAmountColor(row.unexplainedValue)}>
      {formatSignedMoney(row.unexplainedValue)}
    </Text>
  );

  return (
    <>
      <RecordList
        query={query}
        records={rows}
        getKey={(row) => row.itemId}
        header={
          <>
            {header}
            {rows?.length > 0 && (
              <SectionCard>
                <ListRow
                  title={t("recipes.unexplainedTotal")}
                  subtitle={t("recipes.betweenCounts")}
                  value={formatSignedMoney(total)}
                  valueColor={getAmountColor(total)}
                />
              </SectionCard>
            )}
          </>
        }
        empty={{ icon: "git-compare-outline", text: t("recipes.noCounts") }}
        columns={[
          { label: t("recipes.ingredient"), flex: 1.5, render: (row) => row.name },
          {
            label: t("recipes.basis"),
            render: (row) => (isEstimated(row) ? t("recipes.estimated") : t("navigation.recipes")),
          },
          ...quantityColumns,
          { label: t("recipes.value"), align: "right", render: renderValue },
        ]}
        onPressRecord={setOpenRow}
        renderCard={(row) => (
          <RecordCard
            title={row.name}
            subtitle={t("recipes.useSummary", { actual: formatActual(row), theoretical: formatTheoretical(row) })}
            figure={formatSignedMoney(row.unexplainedValue)}
            figureColor={getAmountColor(row.unexplainedValue)}
            tags={[isEstimated(row) && { label: t("recipes.estimated") }]}
            onPress={() => setOpenRow(row)}
          />
        )}
      />
      {openRow && (
        <WorkingDialog
          title={openRow.name}
          formula={t("recipes.formulas.unexplained")}
          rows={quantityColumns.map(({ label, render }) => ({ label, value: render(openRow) }))}
          result={{ label: t("recipes.value"), value: formatSignedMoney(openRow.unexplainedValue) }}
          note={isEstimated(openRow) && t("recipes.estimatedNote")}
          onClose={() => setOpenRow(null)}
        />
      )}
    </>
  );
};

export default ActualUseList;
