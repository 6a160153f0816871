import { HOUR_MS } from "#core/common/time.js";
import { createApiClient } from "../../../dev/apiClient.js";

export const hireEmployee = (client, nodeId, values) =>
  client.post("/employees", {
    nodeId,
    name: "Lucía Ortega",
    position: "Server",
    payRate: "17.35",
    hireDate: "2025-01-06",
    ...values,
  });

/** Returns an API client with the token of a newly paired device. */
export const pairDevice = async (server, client, { nodeId, kind = "display" }) => {
  const { pairCode } = await client.post("/display-devices", { nodeId, kind });
  const { token } = await createApiClient(server.url).post(`/${kind}/pair`, { code: pairCode });
  return createApiClient(server.url, token);
};

/** Inserts a four-hour shift directly, because the API publishes only whole weeks. */
export const insertShift = (server, employee, { start, published = true }) =>
  server.pool.query(
    `INSERT INTO shifts (org_id, node_id, employee_id, date, start_at, end_at, position, published)
     SELECT org_id, node_id, id, $2, $3, $4, position, $5 FROM employees WHERE id = $1`,
    [
      employee.id,
      new Date(start).toISOString().slice(0, 10),
      new Date(start),
      new Date(start + 4 * HOUR_MS),
      published,
    ],
  );
