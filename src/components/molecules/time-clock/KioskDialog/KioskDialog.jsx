import { useTranslation } from "react-i18next";
import Button from "#atoms/Button";
import Dialog from "#molecules/Dialog";
import EmptyState from "#molecules/EmptyState";
import InlineMessage from "#molecules/InlineMessage";
import ListRow from "#molecules/ListRow";
import SectionCard from "#molecules/SectionCard";
import StatePanel from "#molecules/StatePanel";
import ClockPanel from "#src/components/molecules/time-clock/ClockPanel/ClockPanel.jsx";
import PinPad from "#src/components/molecules/time-clock/PinPad/PinPad.jsx";
import { useFormat } from "#src/hooks/useFormat.js";
import { describeProblem } from "#src/utils/problems.js";

const NextShifts = ({ shifts }) => {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormat();
  return (
    <SectionCard title={t("timeClock.kiosk.nextShifts")}>
      {shifts.map(({ id, start, end, position, nodeName, timezone }) => (
        <ListRow
          key={id}
          title={formatDate(start, "weekday", timezone)}
          subtitle={[position, nodeName].filter(Boolean).join(" · ")}
          value={formatTime(start, timezone)}
          valueCaption={t("timeClock.kiosk.until", { time: formatTime(end, timezone) })}
        />
      ))}
      {shifts.length === 0 && <ListRow icon="calendar-outline" title={t("timeClock.kiosk.noShifts")} />}
    </SectionCard>
  );
};

/** One employee's use of the kiosk: PIN, then punch, then confirmation. `session` is the result of useKioskSession. */
const KioskDialog = ({ employee, restaurant, session, onClose }) => {
  const { t } = useTranslation();
  const { formatTime } = useFormat(restaurant);
  const { clock, nextShifts, recordedPunch, problem } = session;

  const renderStep = () => {
    if (!employee.hasPin) return <EmptyState icon="keypad-outline" text={t("timeClock.kiosk.noPin")} />;
    if (recordedPunch) {
      const { type, at } = recordedPunch;
      return (
        <StatePanel
          tone="good"
          icon="checkmark-circle-outline"
          title={t(`timeClock.types.${type}`)}
          subtitle={formatTime(at)}
        >
          <Button variant="light" label={t("done")} onPress={onClose} />
        </StatePanel>
      );
    }
    const errorText = problem && describeProblem(problem);
    if (!clock) return <PinPad errorText={errorText} isChecking={session.isBusy} onComplete={session.submitPin} />;
    return (
      <>
        <ClockPanel clock={clock} restaurant={restaurant} />
        {Boolean(errorText) && <InlineMessage tone="danger" text={errorText} />}
      </>
    );
  };

  return (
    <Dialog title={employee.name} onClose={onClose}>
      {renderStep()}
      {session.isPinUnchecked && (
        <InlineMessage tone="warning" icon="cloud-offline-outline" text={t("timeClock.kiosk.pinUnchecked")} />
      )}
      {nextShifts && <NextShifts shifts={nextShifts} />}
    </Dialog>
  );
};

export default KioskDialog;
