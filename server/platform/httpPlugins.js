import compress from "@fastify/compress";
import cors from "@fastify/cors";
import multipart from "@fastify/multipart";
import rateLimit from "@fastify/rate-limit";
import helmet from "helmet";
import { LIMITS } from "#core/common/limits.js";

export const registerHttpPlugins = async (app, config) => {
  const usesTls = config.publicUrl.startsWith("https:");
  // The app accepts a reply only with this header, because captive portals answer 200 too.
  app.addHook("onRequest", (_request, reply, done) => {
    reply.header("trivet-time", app.services.clock.now().toISOString());
    done();
  });
  // Many HTTP clients label every POST as JSON, including actions that have no body.
  const parseJson = app.getDefaultJsonParser("error", "error");
  app.addContentTypeParser("application/json", { parseAs: "string" }, (request, body, done) =>
    parseJson(request, body || "{}", done),
  );
  // Built once. The Fastify plugin for helmet builds the policy again for every request.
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
  app.addHook("onRequest", (request, reply, done) => setSecurityHeaders(request.raw, reply.raw, done));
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
