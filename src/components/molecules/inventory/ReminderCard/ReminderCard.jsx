import ListRow from "#molecules/ListRow";
import SectionCard from "#molecules/SectionCard";

const MAX_ROW_COUNT = 4;

/** `reminders` are ListRow props with an `id`. */
const ReminderCard = ({ reminders }) =>
  reminders.length > 0 && (
    <SectionCard>
      {reminders.slice(0, MAX_ROW_COUNT).map(({ id, ...reminder }) => (
        <ListRow key={id} tone="warning" {...reminder} />
      ))}
    </SectionCard>
  );

export default ReminderCard;
