import { useTranslation } from "react-i18next";
import Button from "#atoms/Button";
import Row from "#atoms/Row";
import { isPunchAllowed } from "#core/time-clock/punchOrder.js";
import StatePanel from "#molecules/StatePanel";
import { useFormat } from "#src/hooks/useFormat.js";

const PANELS = {
  out: { tone: "primary", icon: "time-outline", mainType: "in", otherTypes: ["breakStart", "out"] },
  working: { tone: "good", icon: "checkmark-circle-outline", mainType: "out", otherTypes: ["breakStart", "in"] },
  onBreak: { tone: "warning", icon: "cafe-outline", mainType: "breakEnd", otherTypes: ["in", "out"] },
};

/** `clock` is the result of useClock. */
const ClockPanel = ({ clock: { state, lastPunch, recordPunch }, restaurant }) => {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat(restaurant);
  const { tone, icon, mainType, otherTypes } = PANELS[state];
  const subtitle = lastPunch && t("timeClock.since", { time: formatDateTime(lastPunch.at) });
  return (
    <StatePanel tone={tone} icon={icon} title={t(`timeClock.states.${state}`)} subtitle={subtitle}>
      <Button large variant="light" label={t(`timeClock.actions.${mainType}`)} onPress={() => recordPunch(mainType)} />
      <Row>
        {otherTypes.map((type) => (
          <Button
            key={type}
            grow
            variant="glass"
            label={t(`timeClock.actions.${type}`)}
            disabled={!isPunchAllowed(state, type)}
            onPress={() => recordPunch(type)}
          />
        ))}
      </Row>
    </StatePanel>
  );
};

export default ClockPanel;
