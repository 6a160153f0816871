import assert from "node:assert";
import { OutgoingMessage } from "node:http";
import compress from "@fastify/compress";
import cors from "@fastify/cors";
import multipart from "@fastify/multipart";
import rateLimit from "@fastify/rate-limit";
import helmet from "helmet";
import { LIMITS } from "#core/common/limits.js";

/** Runs helmet once, since its headers are the same for every response. Its Fastify plugin runs for each request. */
const buildSecurityHeaders = ({ publicUrl }) => {
  const usesTls = publicUrl.startsWith("https:");
  const setSecurityHeaders = helmet({
    contentSecurityPolicy: {
      directives: {
        "img-src": ["'self'", "data:", "blob:"],
        "connect-src": ["'self'", "data:", "blob:"],
        "font-src": ["'self'", "data:"],
        "style-src": ["'self'", "'unsafe-inline'"],
        "upgrade-insecure-requests": null,
      },
    },
    strictTransportSecurity: usesTls,
    crossOriginOpenerPolicy: usesTls,
    originAgentCluster: usesTls,
    crossOriginResourcePolicy: { policy: "cross-origin" },
    // These apply only to Internet Explorer, Flash and XSS filters that browsers have removed.
    xDownloadOptions: false,
    xPermittedCrossDomainPolicies: false,
    xXssProtection: false,
  });
  const response = new OutgoingMessage();
  setSecurityHeaders({}, response, (error) => assert.ifError(error));
  return { ...response.getHeaders() };
};

export const registerHttpPlugins = async (app, config) => {
  const securityHeaders = buildSecurityHeaders(config);
  app.addHook("onRequest", (_request, reply, done) => {
    // The app accepts a reply only with trivet-time, because captive portals answer 200 too.
    reply.headers(securityHeaders).header("trivet-time", app.services.clock.now().toISOString());
    done();
  });
  // Many HTTP clients label every POST as JSON, including actions that have no body.
  const parseJson = app.getDefaultJsonParser("error", "error");
  app.addContentTypeParser("application/json", { parseAs: "string" }, (request, body, done) =>
    parseJson(request, body || "{}", done),
  );
  // Any origin may call: requests carry a bearer token and no cookie.
  await app.register(cors, {
    methods: ["GET", "POST", "PUT", "PATCH", "DELETE"],
    exposedHeaders: ["trivet-time", "trivet-changed"],
    maxAge: 7200,
  });
  await app.register(rateLimit, { max: config.requestsPerMinute, timeWindow: 60000 });
  await app.register(compress, {
    encodings: ["gzip"],
    threshold: 8192,
    zlibOptions: { level: 3 },
    globalDecompression: false,
  });
  await app.register(multipart, { limits: { fileSize: LIMITS.uploadBytes, files: 1, fields: 10 } });
};
