// Real record ids from the demo organization, for the tests that walk every route or screen.
import { buildUpload } from "../../dev/apiClient.js";
import { DEMO_LOGINS } from "../../dev/demo/settings.js";

const selectAtNode = (table, condition = "true") =>
  `SELECT id FROM ${table} WHERE node_id = $1 AND voided_at IS NULL AND ${condition}`;

const MANAGER = "(SELECT users.id FROM users JOIN roles ON roles.id = role_id WHERE node_id = $1 AND key = 'manager')";
const PRIVATE_GROUP = `(SELECT id FROM channels WHERE name = 'Sample group' AND admin_id = ${MANAGER})`;
const LOCAL_EMPLOYEES = selectAtNode("employees", "other_node_ids = '{}' AND status = 'active'");

/** Selects a record of restaurant `$1` for each collection, keyed by the first segment of its URL. */
const RECORD_QUERIES = {
  "api-keys": selectAtNode("api_keys"),
  assets: selectAtNode("assets", "retired_on IS NULL"),
  "audit-entries": "SELECT id FROM audit_entries WHERE node_id = $1",
  auth: `SELECT id FROM credentials WHERE user_id = ${MANAGER}`,
  "calendar-entries": selectAtNode("calendar_entries"),
  "catalog-entries": "SELECT catalog_entry_id AS id FROM items WHERE node_id = $1",
  channels: PRIVATE_GROUP,
  counts: selectAtNode("counts", "status = 'draft'"),
  "display-devices": selectAtNode("display_devices"),
  "display-posts": selectAtNode("display_posts"),
  employees: LOCAL_EMPLOYEES,
  "form-assignments": selectAtNode("form_assignments", "submitted_at IS NULL"),
  "form-repeats": selectAtNode("form_repeats"),
  "form-templates": selectAtNode("form_templates"),
  imports: "SELECT id FROM imports WHERE node_id = $1 AND committed_at IS NULL",
  items: selectAtNode("items"),
  media: `SELECT id FROM media WHERE name = 'sample.txt' AND uploaded_by = ${MANAGER}`,
  messages: `SELECT id FROM messages WHERE channel_id = ${PRIVATE_GROUP}`,
  nodes: "SELECT id FROM nodes WHERE id = $1",
  orders: selectAtNode("orders", "status = 'draft'"),
  organizations: "SELECT org_id AS id FROM nodes WHERE id = $1",
  "pay-rates": `SELECT id FROM pay_rates WHERE employee_id = (${LOCAL_EMPLOYEES} LIMIT 1)`,
  "payroll-periods": selectAtNode("payroll_periods"),
  "point-entries": selectAtNode("point_entries"),
  punches: selectAtNode("punches", `employee_id IN (${LOCAL_EMPLOYEES})`),
  recipes: selectAtNode("recipes"),
  "repair-tickets": selectAtNode("repair_tickets", "status = 'open'"),
  roles: "SELECT id FROM roles WHERE key = 'crew' AND org_id = (SELECT org_id FROM nodes WHERE id = $1)",
  "sales-days": selectAtNode("sales_days"),
  "service-records": selectAtNode("service_records"),
  "shared-items": selectAtNode("shared_items"),
  shifts: selectAtNode("shifts", `start_at > now() AND employee_id IN (${LOCAL_EMPLOYEES})`),
  suppliers: selectAtNode("suppliers"),
  "time-off-requests": `SELECT id FROM time_off_requests WHERE employee_id IN (${LOCAL_EMPLOYEES})`,
  // A transfer belongs to both of its ends, so this one runs to the second restaurant.
  transfers: "SELECT id FROM transfers WHERE from_node_id = $1 AND note = 'Sample'",
  users: MANAGER,
  "waste-entries": selectAtNode("waste_entries"),
};

const findRecordId = async (server, collection, nodeId) => {
  const { rows } = await server.pool.query(`${RECORD_QUERIES[collection]} LIMIT 1`, [nodeId]);
  if (rows.length === 0) throw new Error(`The demo has no "${collection}" record at node ${nodeId}`);
  return rows[0].id;
};

/** Creates the kinds of record that the demo does not have at every restaurant. */
const createMissingRecords = async (server, manager, nodeId, secondNodeId) => {
  const [itemId, assetId, employeeId, catalogEntryId] = await Promise.all(
    ["items", "assets", "employees", "catalog-entries"].map((collection) => findRecordId(server, collection, nodeId)),
  );
  const colleague = (await manager.get("/users")).data.find((user) => user.id !== manager.user.id);
  const group = await manager.post("/channels", { type: "group", name: "Sample group", memberIds: [colleague.id] });
  const nextYear = new Date().getUTCFullYear() + 1;
  const name = "Sample";
  const requests = {
    [`/channels/${group.id}/messages`]: { text: name },
    "/api-keys": { nodeId, name },
    "/calendar-entries": { nodeId, type: "task", title: name, start: new Date().toISOString() },
    "/counts": { nodeId, lines: [{ itemId, counted: 1 }] },
    "/deliveries": { nodeId, lines: [{ itemId, qty: 5 }] },
    "/display-devices": { nodeId },
    "/display-posts": { nodeId, kind: "announcement", text: name },
    "/form-templates": { nodeId, title: name, fields: [{ key: "sample", type: "text", label: name }] },
    "/imports": buildUpload("sales.csv", "Date,Net sales\n2025-01-20,100\n", { kind: "sales", nodeId }),
    "/media": buildUpload("sample.txt", name),
    "/orders": { nodeId, lines: [{ itemId, qty: 1 }] },
    "/payroll-periods": { nodeId, from: "2025-01-06", to: "2025-01-12" },
    "/recipes": { nodeId, name, lines: [{ catalogEntryId, qty: 1 }] },
    "/repair-tickets": { assetId, description: name },
    "/service-records": { assetId, date: (await manager.get("/sales-days", { limit: 1 })).data[0].date },
    "/shared-items": { nodeId, kind: "link", name, url: "https://example.com" },
    "/suppliers": { nodeId, name },
    "/time-off-requests": { employeeId, from: `${nextYear}-01-02`, to: `${nextYear}-01-02` },
    "/transfers": { fromNodeId: nodeId, toNodeId: secondNodeId, note: name, lines: [{ itemId, sentQty: 1 }] },
  };
  for (const [path, body] of Object.entries(requests)) await manager.post(path, body);
  const templateId = await findRecordId(server, "form-templates", nodeId);
  await manager.post("/form-repeats", { nodeId, templateId, frequency: "daily", times: ["09:00"] });
  await manager.post("/form-assignments", { nodeId, templateId, due: new Date().toISOString() });
};

/** Returns `{ [collection]: id }` for the restaurant of the API client `manager`. */
export const createSampleRecords = async (server, manager, secondNodeId) => {
  const { nodeId } = manager.scope;
  await createMissingRecords(server, manager, nodeId, secondNodeId);
  const ids = {};
  for (const collection of Object.keys(RECORD_QUERIES))
    ids[collection] = await findRecordId(server, collection, nodeId);
  return ids;
};

/** createSampleRecords for the demo's restaurant named `restaurantName`. */
export const loadSampleIds = async (server, restaurantName = "Canal Street") => {
  const { scope } = await server.signIn(DEMO_LOGINS.owner);
  const findNodeId = (name) => scope.nodes.find((node) => node.name === name).id;
  const { rows } = await server.pool.query(`SELECT email FROM users WHERE id = ${MANAGER}`, [
    findNodeId(restaurantName),
  ]);
  return createSampleRecords(server, await server.signIn(rows[0].email), findNodeId("Harbor Point"));
};
