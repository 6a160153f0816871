import swagger from "@fastify/swagger";

const JSON_TYPES = ["string", "number", "boolean", "array", "object"];

/** Converts the output of yup's `describe()` to JSON Schema. */
const convertDescription = ({ type, fields, meta, innerType = meta?.element?.describe(), oneOf = [], nullable }) => ({
  ...(JSON_TYPES.includes(type) && { type, ...(nullable && { nullable }) }),
  ...(oneOf.length > 0 && { enum: oneOf }),
  ...(type === "array" && { items: innerType ? convertDescription(innerType) : {} }),
  ...(fields && {
    properties: Object.fromEntries(Object.entries(fields).map(([key, field]) => [key, convertDescription(field)])),
    required: Object.keys(fields).filter((key) => fields[key].optional === false),
  }),
});

const describeRoute = ({ summary, url, permission, access, callers = ["user"], body, query, status = "2xx" }) => ({
  summary,
  hide: !summary,
  tags: [url.split(/[/.]/)[1]],
  description:
    access === "public"
      ? "Needs no token."
      : `Token kind: ${callers.join(" or ")}. Permission: ${[permission ?? "none"].flat().join(" or ")}.`,
  security: access === "public" ? [] : [{ bearer: [] }],
  ...(body && { body: convertDescription(body.describe()) }),
  ...(query && { querystring: convertDescription(query.describe()) }),
  response: { [status]: { description: "Success" }, "4xx": { description: "application/problem+json with a code" } },
});

/** Builds the OpenAPI document from the route declarations. Register it before the routes. */
export const registerOpenApi = (app) =>
  app.register(swagger, {
    openapi: {
      info: { title: "Trivet", version: "1.0.0" },
      components: { securitySchemes: { bearer: { type: "http", scheme: "bearer" } } },
    },
    transform: ({ url, route }) => ({ url, schema: describeRoute({ url, ...route.config?.route }) }),
  });
