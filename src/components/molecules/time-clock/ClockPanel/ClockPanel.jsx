import { useTranslation } from "react-i18next";
import Button from "#atoms/Button";
import Row from "#atoms/Row";
import { getElapsedTime } from "#core/time-clock/clock.js";
import StatePanel from "#molecules/StatePanel";
import { useFormat } from "#src/hooks/useFormat.js";
import { useNow } from "#src/hooks/useNow.js";
import { styles } from "./styles.js";

const PANELS = {
  out: { tone: "primary", icon: "time-outline", mainType: "in" },
  working: { tone: "good", icon: "checkmark-circle-outline", mainType: "out" },
  onBreak: { tone: "warning", icon: "cafe-outline", mainType: "breakEnd" },
  overdue: { tone: "danger", icon: "alert-circle-outline", mainType: "in" },
};

/** `clock` is the result of useClock. Each button keeps its position, so a double tap cannot undo a punch. */
const ClockPanel = ({ clock: { state, since, allowedTypes, recordPunch }, restaurant }) => {
  const { t } = useTranslation();
  const { formatDateTime, formatTime } = useFormat(restaurant);
  const now = useNow();
  const { tone, icon, mainType } = PANELS[state];

  const describeState = () => {
    if (state === "overdue") return t("timeClock.overdueHint", { time: formatDateTime(since) });
    if (state === "out") return since ? t("timeClock.since", { time: formatDateTime(since) }) : restaurant.name;
    return t("timeClock.elapsed", { time: formatTime(since), ...getElapsedTime(since, now) });
  };
  const renderButton = (type, large) => (
    <Button
      large={large}
      variant={type === mainType ? "light" : "glass"}
      label={t(`timeClock.actions.${type}`)}
      disabled={!allowedTypes.includes(type)}
      onPress={() => recordPunch(type)}
      style={styles.button}
    />
  );

  return (
    <StatePanel tone={tone} icon={icon} title={t(`timeClock.states.${state}`)} subtitle={describeState()}>
      <Row align="stretch">
        {renderButton("in", true)}
        {renderButton("out", true)}
      </Row>
      <Row align="stretch">
        {renderButton("breakStart")}
        {renderButton("breakEnd")}
      </Row>
    </StatePanel>
  );
};

export default ClockPanel;
