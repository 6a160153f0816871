import http from "node:http";

const agent = new http.Agent({ keepAlive: true });

const encodeBody = async (body) => {
  if (body === undefined) return {};
  if (!(body instanceof FormData)) return { payload: JSON.stringify(body), contentType: "application/json" };
  const encoded = new Response(body);
  return { payload: Buffer.from(await encoded.arrayBuffer()), contentType: encoded.headers.get("content-type") };
};

const decodeBody = (bytes, contentType = "") => (contentType.includes("json") ? JSON.parse(bytes) : bytes.toString());

/** Builds a multipart body with the string `fields` followed by a part named "file". */
export const buildUpload = (name, contents, fields = {}) => {
  const formData = new FormData();
  for (const [key, value] of Object.entries(fields)) formData.append(key, value);
  formData.append("file", new Blob([contents]), name);
  return formData;
};

/**
 * The HTTP client of the demo loader, the tests and the benchmarks.
 * `sendRequest` returns `{ status, headers, body, bytes }` for any status. The verb methods return the body, and
 * otherwise reject with an error that has the problem's members, for `assert.rejects(promise, { status, code })`.
 */
export const createApiClient = (baseUrl, token) => {
  const sendRequest = async (method, path, { query = {}, body, headers } = {}) => {
    const url = new URL(path, baseUrl);
    for (const [key, value] of Object.entries(query)) if (value !== undefined) url.searchParams.set(key, value);
    const { payload, contentType } = await encodeBody(body);
    const requestHeaders = {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(payload && { "content-type": contentType, "content-length": Buffer.byteLength(payload) }),
      ...headers,
    };
    const response = await new Promise((resolve, reject) =>
      http.request(url, { method, agent, headers: requestHeaders }, resolve).on("error", reject).end(payload),
    );
    const bytes = Buffer.concat(await response.toArray());
    return {
      status: response.statusCode,
      headers: response.headers,
      bytes,
      body: decodeBody(bytes, response.headers["content-type"]),
    };
  };

  const fetchBody = async (method, path, options) => {
    const { status, body } = await sendRequest(method, path, options);
    if (status < 400) return body;
    throw Object.assign(new Error(`${method} ${path} answered ${JSON.stringify(body).slice(0, 600)}`), body);
  };

  return {
    token,
    sendRequest,
    get: (path, query) => fetchBody("GET", path, { query }),
    post: (path, body = {}, headers) => fetchBody("POST", path, { body, headers }),
    put: (path, body, headers) => fetchBody("PUT", path, { body, headers }),
    patch: (path, body, headers) => fetchBody("PATCH", path, { body, headers }),
    delete: (path) => fetchBody("DELETE", path),
  };
};
