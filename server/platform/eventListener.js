import pg from "pg";

const RECONNECT_DELAY_MS = 500;

/**
 * LISTENs for committed events on a dedicated connection, and reconnects when it is lost.
 * `onDisconnect` fires on each loss, because events sent before the next connection are not delivered.
 */
export const startEventListener = async (pool, { onEvent, onDisconnect }) => {
  let activeClient = null;
  let isStopped = false;
  let reconnectTimer;

  const connectClient = async () => {
    const client = new pg.Client(pool.options);
    // "end" follows every failure, including a refused connection, and schedules the retry.
    client.on("error", () => client.end());
    client.on("notification", ({ payload }) => onEvent(JSON.parse(payload)));
    client.once("end", () => {
      activeClient = null;
      if (isStopped) return;
      onDisconnect();
      reconnectTimer = setTimeout(connectClient, RECONNECT_DELAY_MS);
    });
    try {
      await client.connect();
      await client.query("LISTEN trivet_events");
      activeClient = client;
      if (isStopped) await client.end();
    } catch {
      await client.end();
    }
  };

  await connectClient();
  return {
    isConnected: () => activeClient !== null,
    stop: async () => {
      isStopped = true;
      clearTimeout(reconnectTimer);
      await activeClient?.end();
    },
  };
};
