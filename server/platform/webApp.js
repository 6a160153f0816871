import { existsSync } from "node:fs";
import { fileURLToPath } from "node:url";
import fastifyStatic from "@fastify/static";

const BUILD_DIRECTORY = fileURLToPath(new URL("../../dist", import.meta.url));
const HASHED_FILE_PATTERN = /^(_expo|assets)\//;

/** Serves the exported web app under /app, when it has been built. */
export const registerWebApp = async (app) => {
  if (!existsSync(BUILD_DIRECTORY)) return;
  await app.register(fastifyStatic, { root: BUILD_DIRECTORY, serve: false, preCompressed: true });
  const options = { config: { route: { access: "public" } } };
  const sendIndex = (_request, reply) => reply.sendFile("index.html");

  app.get("/", options, (_request, reply) => reply.redirect("/app/"));
  app.get("/tv", options, (_request, reply) => reply.redirect("/app/tv"));
  app.get("/favicon.ico", options, (_request, reply) => reply.sendFile("favicon.ico"));
  app.get("/app", options, sendIndex);
  app.get("/app/*", options, (request, reply) => {
    const file = request.params["*"];
    if (HASHED_FILE_PATTERN.test(file)) return reply.sendFile(file, { maxAge: "365d", immutable: true });
    if (/^[\w-]+\.\w+$/.test(file)) return reply.header("service-worker-allowed", "/app").sendFile(file);
    return sendIndex(request, reply);
  });
};
