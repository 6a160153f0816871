import Fastify, { LogController } from "fastify";
import { LIMITS } from "#core/common/limits.js";
import { createChangePublisher } from "./platform/changePublisher.js";
import { handleError } from "./platform/errorHandler.js";
import { registerHttpPlugins } from "./platform/httpPlugins.js";
import { importModuleFiles } from "./platform/modules.js";
import { registerOpenApi } from "./platform/openapi.js";
import { createProblem } from "./platform/problems.js";
import { enforceRouteDeclarations, registerRoutes } from "./platform/routes.js";
import { registerSocket } from "./platform/socket.js";
import { registerWebApp } from "./platform/webApp.js";

const systemClock = { now: () => new Date() };

/** Assembles the server without listening. `db` is a pg pool on a migrated database; `sms` is optional. */
export const buildApp = async ({ config, db, mail, sms, media, clock = systemClock }) => {
  const app = Fastify({
    logger: { level: config.logLevel },
    // Request logs would hold the signatures of media links.
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: LIMITS.bodyBytes,
    trustProxy: config.trustProxy,
    frameworkErrors: handleError,
  });
  const services = {
    config,
    pool: db,
    changePublisher: createChangePublisher(db),
    mail,
    sms,
    media,
    clock,
    log: app.log,
  };
  app.decorate("services", services);
  app.addHook("onClose", services.changePublisher.stop);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler((request, reply) => handleError(createProblem("not_found"), request, reply));

  await registerHttpPlugins(app, config);
  await registerOpenApi(app);
  enforceRouteDeclarations(app);
  await registerSocket(app, services);
  for (const module of await importModuleFiles("routes.js")) registerRoutes(app, services, module.routes);
  registerRoutes(app, services, [
    { method: "GET", url: "/health", summary: "Check the server and its database", access: "public", handler() {} },
    {
      method: "GET",
      url: "/openapi.json",
      summary: "Describe the API",
      access: "public",
      handler: () => app.swagger(),
    },
  ]);
  await registerWebApp(app);
  return app;
};
