import { useTranslation } from "react-i18next";
import Avatar from "#atoms/Avatar";
import Row from "#atoms/Row";
import Text from "#atoms/Text";
import { AUTOMATIC_POINTS, listRecentPeriods, ON_TIME_WINDOW } from "#core/display/points.js";
import EmptyState from "#molecules/EmptyState";
import InlineMessage from "#molecules/InlineMessage";
import ListRow from "#molecules/ListRow";
import QueryState from "#molecules/QueryState";
import SectionCard from "#molecules/SectionCard";
import SelectField from "#molecules/SelectField";
import { useFormat } from "#src/hooks/useFormat.js";
import { styles } from "./styles.js";

const PERIOD_COUNT = 6;

/** `onSelect` receives an employee's id. `onAddPeople` is falsy when the user may not add any. */
const LeaderboardList = ({ query, period, currentPeriod, onChangePeriod, onSelect, onAward, onAddPeople }) => {
  const { t } = useTranslation();
  const { formatDate, formatQuantity } = useFormat();
  const periodOptions = listRecentPeriods(currentPeriod, PERIOD_COUNT).map((value) => ({
    value,
    label: formatDate(`${value}-01`, "month"),
  }));

  const renderLeader = ({ employeeId, name, position, score, rank }) => (
    <ListRow
      key={employeeId}
      leading={
        <Row>
          <Text variant="strong" color="title" align="center" style={styles.rank}>
            {score > 0 ? rank : "–"}
          </Text>
          <Avatar name={name} />
        </Row>
      }
      title={name}
      subtitle={position}
      value={formatQuantity(score)}
      valueCaption={t("display.board.points", { count: score })}
      valueColor="action"
      onPress={() => onSelect(employeeId)}
    />
  );

  const renderLeaders = (leaders) =>
    leaders.length === 0 ? (
      <EmptyState
        icon="trophy-outline"
        text={t("display.points.noTeam")}
        action={onAddPeople && { label: t("display.points.addPeople"), onPress: onAddPeople }}
      />
    ) : (
      <>
        {leaders[0].score === 0 && period === currentPeriod && (
          <InlineMessage
            text={t("display.points.noPoints")}
            action={{ label: t("display.points.firstAward"), onPress: onAward }}
          />
        )}
        <SectionCard>{leaders.map(renderLeader)}</SectionCard>
      </>
    );

  return (
    <>
      <SelectField
        label={t("display.points.month")}
        hideLabel
        options={periodOptions}
        value={period}
        onChange={onChangePeriod}
      />
      <QueryState query={query}>{renderLeaders}</QueryState>
      <Text variant="caption">{t("display.points.rules", { ...AUTOMATIC_POINTS, ...ON_TIME_WINDOW })}</Text>
    </>
  );
};

export default LeaderboardList;
