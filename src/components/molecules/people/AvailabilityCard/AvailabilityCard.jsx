import { useTranslation } from "react-i18next";
import Row from "#atoms/Row";
import Text from "#atoms/Text";
import SectionCard from "#molecules/SectionCard";
import { WEEKDAYS } from "#src/components/molecules/people/AvailabilityField/AvailabilityField.jsx";
import { useFormat } from "#src/hooks/useFormat.js";

const AvailabilityCard = ({ availability }) => {
  const { t } = useTranslation();
  const { formatTimeOfDay, formatWeekday } = useFormat();
  const describeDay = (weekday) =>
    availability
      .filter((window) => window.weekday === weekday)
      .map(({ start, end }) => `${formatTimeOfDay(start)} – ${formatTimeOfDay(end)}`)
      .join("\n");
  return (
    <SectionCard title={t("people.availability.title")} padded>
      {availability.length === 0 ? (
        <Text>{t("people.availability.always")}</Text>
      ) : (
        WEEKDAYS.map((weekday) => (
          <Row key={weekday} align="flex-start">
            <Text variant="title" grow>
              {formatWeekday(weekday)}
            </Text>
            <Text align="right">{describeDay(weekday) || t("people.availability.unavailable")}</Text>
          </Row>
        ))
      )}
    </SectionCard>
  );
};

export default AvailabilityCard;
