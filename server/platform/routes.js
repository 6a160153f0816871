import { isId } from "#core/common/fields.js";
import { PERMISSIONS } from "#core/organization/permissions.js";
import { runInContext } from "./context.js";
import { readBearerToken } from "./credentials.js";
import { readIdempotencyKey, runIdempotently } from "./idempotency.js";
import { parseInput } from "./input.js";
import { createProblem, Problem } from "./problems.js";

/**
 * @typedef {object} Route
 * @property {string} method
 * @property {string} url Parameters named `id` or `...Id` must be UUIDs.
 * @property {string} summary One line for the OpenAPI document.
 * @property {string | string[]} [permission] One permission, or several of which any one suffices.
 * @property {"public" | "newcomer" | "member"} [access] In place of `permission`: no token; a user token with or
 *   without an organization; any caller of the organization.
 * @property {string[]} [callers] Accepted credential kinds: "user" (default), "display", "kiosk", "apiKey".
 * @property {object} [body] yup schema.
 * @property {object} [query] yup schema.
 * @property {number} [status] Default: 200, or 204 when the handler returns undefined.
 * @property {boolean} [idempotent] False when the response holds a secret and must not be stored for replay.
 * @property {Function} [prepare] `({ request, services, runAsCaller, params, query, body })`. Slow work (reading an
 *   upload, solving) that runs after authorization and holds no connection. The handler gets it as `prepared`.
 * @property {Function} handler `(context, { params, query, body, prepared, request, reply })`. Runs in one
 *   transaction. A thrown Problem rolls it back; a returned Problem is sent after it commits.
 */

const checkDeclaration = ({ method, url, permission = [], access }) => {
  const permissions = [permission].flat();
  const hasKnownPermission = permissions.length > 0 && permissions.every((name) => PERMISSIONS.includes(name));
  if (!hasKnownPermission && !["public", "newcomer", "member"].includes(access)) {
    throw new Error(`Route ${method} ${url} declares neither a known permission nor an access level`);
  }
};

const authorizeCaller = (context, { access, permission, callers = ["user"] }) => {
  if (access === "public") return;
  const { kind, orgId } = context.caller;
  if (!callers.includes(kind) || (!orgId && access !== "newcomer")) throw createProblem("permission_denied");
  if (permission) context.requirePermission(permission);
};

const parseRequest = (route, request) => {
  const params = { ...request.params };
  for (const name of Object.keys(params).filter((key) => /^id$|Id$/.test(key))) {
    params[name] = params[name].toLowerCase();
    if (!isId(params[name])) throw createProblem("not_found");
  }
  return {
    params,
    query: route.query && parseInput(route.query, { ...request.query }),
    body: route.body && parseInput(route.body, request.body ?? {}),
  };
};

/** Adds `resultJson` for a plain object. Anything else, such as a file or a Problem, is left to Fastify. */
const serializeResult = async ({ result, resultJson, topics }) => {
  const isPlainObject = result?.constructor === Object;
  return { result, topics, resultJson: resultJson ?? (isPlainObject && JSON.stringify(result)) };
};

const createRequestHandler = (services, route) => async (request, reply) => {
  const token = route.access === "public" ? undefined : readBearerToken(request.headers);
  if (!token && route.access !== "public") throw createProblem("not_signed_in");
  const runAsCaller = (action, { idempotencyKey, convertResult } = {}) => {
    const runAuthorized = (context) => {
      authorizeCaller(context, route);
      return action(context);
    };
    return runInContext(services, { token, idempotencyKey }, runAuthorized, { convertResult });
  };

  let prepared;
  if (route.prepare) {
    const input = await runAsCaller(() => parseRequest(route, request));
    prepared = await route.prepare({ ...input, request, services, runAsCaller });
  }

  const key = route.idempotent === false ? undefined : readIdempotencyKey(request);
  const respond = (context) => {
    const input = { prepared, request, reply, ...parseRequest(route, request) };
    const runHandler = async () => ({
      result: await route.handler(context, input),
      topics: context.listChangedTopics(),
    });
    return runIdempotently(context, { key, request }, runHandler);
  };
  const options = { idempotencyKey: key, convertResult: serializeResult };
  const { result, resultJson, topics } = await runAsCaller(respond, options);
  if (result instanceof Problem) throw result;
  if (topics.length > 0) reply.header("trivet-changed", topics.join());
  if (resultJson) reply.type("application/json");
  return reply.code(route.status ?? (result === undefined ? 204 : reply.statusCode)).send(resultJson || result);
};

/** Makes any route without a valid declaration stop the start, and lists the declarations in `app.routeTable`. */
export const enforceRouteDeclarations = (app) => {
  app.decorate("routeTable", []);
  app.addHook("onRoute", ({ method, url, config }) => {
    const route = { method, url, ...config?.route };
    checkDeclaration(route);
    if (method !== "HEAD") app.routeTable.push(route);
  });
};

/** @param {Route[]} routes */
export const registerRoutes = (app, services, routes) => {
  for (const route of routes) {
    const { method, url } = route;
    app.route({ method, url, config: { route }, handler: createRequestHandler(services, route) });
  }
};

/** Sets the download headers on `reply` and returns `csv` as the handler's result. `fileName` must be ASCII. */
export const replyWithCsv = (reply, fileName, csv) => {
  reply.type("text/csv; charset=utf-8").header("content-disposition", `attachment; filename="${fileName}"`);
  return csv;
};
