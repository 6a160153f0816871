import { useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "#atoms/Button";
import SectionCard from "#molecules/SectionCard";
import AgendaRow from "../AgendaRow/AgendaRow.jsx";

const PAGE_SIZE = 25;

/** A titled group of agenda items. It renders `initialCount` of them, and more on request. */
const DayCard = ({ title, items, agenda, nodeId, showsDates, initialCount = PAGE_SIZE, children }) => {
  const { t } = useTranslation();
  const [shownCount, setShownCount] = useState(initialCount);
  return (
    <SectionCard title={title}>
      {items.slice(0, shownCount).map((item) => (
        <AgendaRow
          key={item.key}
          item={item}
          nodeId={nodeId}
          showsDate={showsDates}
          onOpen={() => agenda.openItem(item)}
          onToggle={() => agenda.toggleItem(item)}
        />
      ))}
      {items.length > shownCount && (
        <Button
          variant="plain"
          label={t("calendar.showMore", { count: items.length - shownCount })}
          onPress={() => setShownCount(shownCount + PAGE_SIZE)}
        />
      )}
      {children}
    </SectionCard>
  );
};

export default DayCard;
