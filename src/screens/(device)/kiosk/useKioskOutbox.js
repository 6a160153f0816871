import AsyncStorage from "@react-native-async-storage/async-storage";
import { getRandomBytes } from "expo-crypto";
import { useEffect, useRef, useState } from "react";
import { SEALING_KEY_LENGTH, sealPin } from "#core/time-clock/pinSealing.js";
import { STORAGE_PROBLEM } from "#src/services/interfaces.js";
import { useServices } from "#src/services/ServicesContext.js";
import { useIsOnline } from "#src/store/device.js";
import { buildRecordRequest } from "#src/store/outbox/buildRequest.js";
import { createOutbox } from "#src/store/outbox/createOutbox.js";

/**
 * The kiosk's own outbox. It is stored per restaurant, so unsent punches survive pairing again, and can never be sent
 * with another restaurant's token.
 */
export const useKioskOutbox = (token, restaurantId) => {
  const { dataAccess } = useServices();
  const [entries, setEntries] = useState([]);
  const openingRef = useRef(null);
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!restaurantId) return undefined;
    const opening = createOutbox({
      storage: AsyncStorage,
      ownerId: `kiosk-${restaurantId}`,
      sendEntry: (entry) => dataAccess.sendRequest(buildRecordRequest(entry, token)),
      onChange: setEntries,
    }).catch(() => null);
    openingRef.current = opening;
    return () => {
      opening.then((outbox) => outbox?.close());
    };
  }, [dataAccess, token, restaurantId]);

  // Skips the retry backoff once the server is reachable again.
  useEffect(() => {
    if (isOnline) openingRef.current?.then((outbox) => outbox?.sendWaitingEntries());
  }, [isOnline]);

  /** Rejects with a Problem unless the punch is in storage. Only the sealed PIN is stored. */
  const enqueuePunch = async ({ employee, punch, pin, publicKey }) => {
    const outbox = await openingRef.current;
    if (!outbox) throw STORAGE_PROBLEM;
    const values = { employeeId: employee.id, punches: [punch] };
    const sealedPin = sealPin({ ...values, pin }, { publicKey, randomBytes: getRandomBytes(SEALING_KEY_LENGTH) });
    const request = { method: "POST", url: "/kiosk/punches", body: { ...values, sealedPin, sentAt: punch.at } };
    await outbox
      .enqueueEntry({ id: punch.id, kind: "punch", request, meta: { name: employee.name } })
      .catch(() => Promise.reject(STORAGE_PROBLEM));
  };

  const unsentEntries = entries.filter((entry) => entry.status !== "sent");
  const retryEntries = async () => {
    const outbox = await openingRef.current;
    for (const { id, status } of unsentEntries) if (status !== "waiting") await outbox.retryEntry(id);
    await outbox.sendWaitingEntries();
  };

  /** Lists the employee's punches that a server reply requested at `requestedAt` may not include. */
  const listQueuedPunches = (employeeId, requestedAt) =>
    entries
      .filter(({ status, sentAt }) => status === "waiting" || (status === "sent" && sentAt > requestedAt))
      .flatMap(({ request: { body } }) => (body.employeeId === employeeId ? body.punches : []));

  return { unsentEntries, enqueuePunch, retryEntries, listQueuedPunches };
};
