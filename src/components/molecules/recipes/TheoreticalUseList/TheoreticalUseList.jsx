import { useTranslation } from "react-i18next";
import Tag from "#atoms/Tag";
import RecordCard from "#molecules/RecordCard";
import RecordList from "#molecules/RecordList";
import { useFormat } from "#src/hooks/useFormat.js";

/** What the items sold should have used of each ingredient. `query` is the theoretical food cost report. */
const TheoreticalUseList = ({ query, header }) => {
  const { t } = useTranslation();
  const { formatMoney, formatQuantity } = useFormat();
  const formatUse = (row) => `${formatQuantity(row.qty)} ${row.unit}`;
  const unstockedTag = { tone: "warning", label: t("recipes.issues.notStocked") };
  return (
    <RecordList
      query={query}
      records={query.data?.data}
      getKey={(row) => row.catalogEntryId}
      header={header}
      empty={{ icon: "receipt-outline", text: t("recipes.noTheoreticalUse") }}
      columns={[
        { label: t("recipes.ingredient"), flex: 2, render: (row) => row.name },
        { label: t("recipes.theoreticalUse"), align: "right", render: formatUse },
        {
          label: t("recipes.cost"),
          align: "right",
          render: (row) => (row.isIncomplete ? <Tag {...unstockedTag} /> : formatMoney(row.cost)),
        },
      ]}
      renderCard={(row) => (
        <RecordCard
          title={row.name}
          subtitle={formatUse(row)}
          figure={formatMoney(row.cost)}
          tags={[row.isIncomplete && unstockedTag]}
        />
      )}
    />
  );
};

export default TheoreticalUseList;
