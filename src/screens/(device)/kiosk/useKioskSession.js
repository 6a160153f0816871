import { useEffect, useRef, useState } from "react";
import { describeClock, getNextPunchTime } from "#core/time-clock/clock.js";
import { PUNCH_TYPES } from "#core/time-clock/punchOrder.js";
import { useServices } from "#src/services/ServicesContext.js";
import { playSuccessHaptic } from "#src/utils/haptics.js";
import { createId } from "#src/utils/ids.js";

const UNLOCK_TIMEOUT_MS = 4000;
const IDLE_TIMEOUT_MS = 20000;
const CONFIRMATION_TIMEOUT_MS = 5000;

const isPinRefusal = (problem) =>
  ["wrong_pin", "pin_locked"].includes(problem?.code) || [401, 403, 404].includes(problem?.status);

/**
 * The state of the employee who is using the kiosk; `employee` is undefined while it is locked.
 * The PIN stays in memory only, until the punch or the timeout.
 */
export const useKioskSession = ({ token, roster, outbox }) => {
  const { dataAccess } = useServices();
  const [state, setState] = useState({});
  const { id, employee, unlock } = state;
  const isPunchingRef = useRef(false);

  useEffect(() => {
    if (!state.id) return undefined;
    const timer = setTimeout(() => setState({}), state.recordedPunch ? CONFIRMATION_TIMEOUT_MS : IDLE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [state]);

  // A reply that arrives after the kiosk has locked must not unlock it for the next employee.
  const updateSession = (values) => setState((current) => (current.id === id ? { ...current, ...values } : current));

  const submitPin = async (pin) => {
    updateSession({ isBusy: true, problem: undefined });
    const requestedAt = Date.now();
    const { data, problem } = await dataAccess.sendRequest({
      method: "POST",
      url: "/kiosk/unlock",
      body: { employeeId: employee.id, pin },
      timeoutMs: UNLOCK_TIMEOUT_MS,
      token,
    });
    if (isPinRefusal(problem)) return updateSession({ isBusy: false, problem });
    const offlineUnlock = { openPunches: employee.openPunches, requestedAt: state.rosterRequestedAt, isOffline: true };
    return updateSession({ isBusy: false, pin, unlock: data ? { ...data, requestedAt } : offlineUnlock });
  };

  const recordPunch = async (type, lastPunch) => {
    if (isPunchingRef.current) return;
    isPunchingRef.current = true;
    const punch = { id: createId(), type, at: getNextPunchTime(lastPunch, Date.now()) };
    try {
      await outbox.enqueuePunch({ employee, punch, pin: state.pin, publicKey: roster.publicKey });
      updateSession({ pin: undefined, recordedPunch: punch });
      playSuccessHaptic();
    } catch (problem) {
      updateSession({ problem });
    } finally {
      isPunchingRef.current = false;
    }
  };

  const buildClock = () => {
    const punches = [...unlock.openPunches, ...outbox.listQueuedPunches(employee.id, unlock.requestedAt)];
    const clock = describeClock(punches, Date.now());
    return {
      ...clock,
      // Offline, the employee may have punched on another device since the last roster.
      allowedTypes: unlock.isOffline ? PUNCH_TYPES : clock.allowedTypes,
      recordPunch: (type) => recordPunch(type, clock.lastPunch),
    };
  };

  return {
    employee,
    isBusy: Boolean(state.isBusy),
    problem: state.problem,
    recordedPunch: state.recordedPunch,
    isPinUnchecked: Boolean(unlock?.isOffline),
    nextShifts: unlock?.nextShifts,
    clock: unlock && buildClock(),
    submitPin,
    selectEmployee: (selected) =>
      setState({ id: createId(), employee: selected, rosterRequestedAt: roster.requestedAt }),
    lockKiosk: () => setState({}),
  };
};
