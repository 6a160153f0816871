import { useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "#atoms/Button";
import SectionCard from "#molecules/SectionCard";

const ROWS_PER_STEP = 50;

/** A SectionCard that shows the first `initialCount` of its `records`, and more on request. `children` follow them. */
const ExpandingCard = ({ records, renderRow, initialCount = 5, children, ...cardProps }) => {
  const { t } = useTranslation();
  const [shownCount, setShownCount] = useState(initialCount);
  const nextCount = Math.min(records.length - shownCount, ROWS_PER_STEP);
  return (
    <SectionCard {...cardProps}>
      {records.slice(0, shownCount).map(renderRow)}
      {nextCount > 0 && (
        <Button
          variant="plain"
          label={t("imports.showMore", { count: nextCount })}
          onPress={() => setShownCount(shownCount + ROWS_PER_STEP)}
        />
      )}
      {children}
    </SectionCard>
  );
};

export default ExpandingCard;
