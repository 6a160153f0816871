// Builds a valid request for any route from its schemas.
import { randomUUID } from "node:crypto";
import { addDays, getWeekStart } from "#core/common/time.js";
import { validateInput } from "#core/common/validation.js";

/** The collection that each id field refers to. */
const COLLECTIONS_BY_FIELD = {
  actorId: "users",
  assetId: "assets",
  assigneeId: "users",
  assigneeIds: "users",
  catalogEntryId: "catalog-entries",
  channelId: "channels",
  claimedBy: "employees",
  credentialId: "auth",
  employeeId: "employees",
  formAssignmentId: "form-assignments",
  fromNodeId: "nodes",
  ids: "punches",
  itemId: "items",
  itemIds: "items",
  memberIds: "users",
  nodeId: "nodes",
  nodeIds: "nodes",
  orgId: "organizations",
  otherNodeIds: "nodes",
  parentId: "nodes",
  rateId: "pay-rates",
  recipeId: "recipes",
  roleId: "roles",
  shiftId: "shifts",
  subjectId: "employees",
  supplierId: "suppliers",
  templateId: "form-templates",
  toNodeId: "nodes",
  userId: "users",
  wasteEntryId: "waste-entries",
};
const NEW_ID_FIELDS = ["id", "clientId"];

const DATE = getWeekStart(addDays(new Date().toISOString().slice(0, 10), -8));

/** Tried in order until a field accepts one. */
const CANDIDATES = [
  "sample",
  "1",
  DATE,
  `${DATE}T15:00:00Z`,
  "09:00",
  "sample@example.com",
  "UTC",
  "2468",
  "0".repeat(64),
  true,
  {},
];
const CANDIDATES_BY_FIELD = {
  kind: ["link"],
  url: ["https://example.com"],
  end: [`${DATE}T18:00:00Z`, "17:00"],
  destination: ["renamed"],
};

/** Optional fields without which a route's cross-field rules refuse the body, and ones that exclude another field. */
const ALWAYS_INCLUDED_FIELDS = ["text", "counted", "name", "lines"];
const ALTERNATIVE_FIELDS = ["recipeId"];

const isIdField = (name) => name in COLLECTIONS_BY_FIELD || (/Ids?$/.test(name) && !NEW_ID_FIELDS.includes(name));

const buildValue = (schema, name, options) => {
  const { resolveId, includeOptional } = options;
  if (schema.type === "array") {
    const length = schema.describe().tests.find((rule) => rule.name === "min")?.params.min || 1;
    return Array.from({ length }, () => buildValue(schema.innerType ?? schema.meta().element, name, options));
  }
  if (schema.type === "object") {
    const value = {};
    for (const [key, field] of Object.entries(schema.fields)) {
      const resolved = field.resolve({ parent: value, value: {} });
      const isUseful = includeOptional || isIdField(key) || ALWAYS_INCLUDED_FIELDS.includes(key);
      if (!resolved.spec.optional || (isUseful && !ALTERNATIVE_FIELDS.includes(key)))
        value[key] = buildValue(resolved, key, { ...options, parent: value });
    }
    return value;
  }
  if (NEW_ID_FIELDS.includes(name)) return randomUUID();
  if (isIdField(name)) return resolveId(name, COLLECTIONS_BY_FIELD[name]);
  return [...(CANDIDATES_BY_FIELD[name] ?? []), ...schema.describe().oneOf, ...CANDIDATES].find((value) =>
    schema.isValidSync(value, { parent: options.parent }),
  );
};

/**
 * Returns `{ path, query, body, idNames }`. `chooseIds(name)` returns the sample ids to use for that id parameter.
 * Unless `includeOptional` is set, it throws when the request would not pass validation, so no route goes untested.
 */
export const buildSampleRequest = (route, chooseIds, { includeOptional = false } = {}) => {
  const label = `${route.method} ${route.url}`;
  const idNames = new Set();
  const resolveId = (name, collection) => {
    idNames.add(name);
    const id = chooseIds(name)[collection];
    if (!id) throw new Error(`${label}: "${name}" has no sample id. Add it to sampleRequests.js or sampleRecords.js`);
    return id;
  };

  const buildInput = (schema) => {
    const input = schema && buildValue(schema.resolve({ value: {} }), "", { resolveId, includeOptional });
    const errors = input && !includeOptional && validateInput(schema, input).errors;
    if (errors) throw new Error(`${label}: the sample is invalid: ${JSON.stringify(errors)}`);
    return input;
  };

  const path = route.url.replace(/:(\w+)/g, (parameter, name) =>
    resolveId(parameter, COLLECTIONS_BY_FIELD[name] ?? route.url.split("/")[1]),
  );
  return { path, query: buildInput(route.query), body: buildInput(route.body), idNames };
};

/** The API routes, without the web app's files and the WebSocket. */
export const listApiRoutes = (server) => server.app.routeTable.filter((route) => route.handler);
