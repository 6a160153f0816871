import proxyAddr from "@fastify/proxy-addr";
import * as yup from "yup";
import { LIMITS } from "#core/common/limits.js";

const createUrlSetting = (pattern, example) =>
  yup
    .string()
    .required("${path} is not set")
    .matches(pattern, { message: `\${path} must be a URL such as ${example}`, excludeEmptyString: true });

const settingsSchema = yup.object({
  DATABASE_URL: createUrlSetting(/^postgres(ql)?:\/\//, "postgres://user:password@host/trivet"),
  SMTP_URL: createUrlSetting(/^smtps?:\/\/./, "smtps://user:password@host"),
  MAIL_FROM: yup.string().required("${path} is not set"),
  PUBLIC_URL: createUrlSetting(/^https?:\/\/./, "https://trivet.example.com"),
  APP_SECRET: yup.string().required("${path} is not set").min(32),
  HOST: yup.string().default("0.0.0.0"),
  PORT: yup.number().integer().min(0).max(65535).default(3000),
  TRUST_PROXY: yup.string().default("false"),
});

const isPrivateAddress = proxyAddr.compile(["loopback", "linklocal", "uniquelocal"]);

/**
 * Converts a boolean, a hop count or a comma-separated list of proxy addresses to Fastify's trustProxy.
 * Fastify ignores a hop count, since a direct client could forge the hops. Here the peer must have a private address.
 */
const parseTrustProxy = (text) => {
  if (/^\d+$/.test(text)) return (address, hop) => hop < Number(text) && (hop > 0 || isPrivateAddress(address));
  return /^(true|false)$/.test(text) ? text === "true" : text;
};

/** Validates `environment` and throws one error that names every missing or invalid setting. */
export const readConfig = (environment) => {
  let settings;
  try {
    settings = settingsSchema.validateSync({ ...environment }, { abortEarly: false, stripUnknown: true });
  } catch (error) {
    throw new Error(`Invalid settings:\n${error.errors.join("\n")}`);
  }
  return {
    databaseUrl: settings.DATABASE_URL,
    smtpUrl: settings.SMTP_URL,
    mailFrom: settings.MAIL_FROM,
    publicUrl: settings.PUBLIC_URL.replace(/\/$/, ""),
    appSecret: settings.APP_SECRET,
    host: settings.HOST,
    port: settings.PORT,
    trustProxy: parseTrustProxy(settings.TRUST_PROXY),
    logLevel: "info",
    requestsPerMinute: LIMITS.requestsPerMinute,
  };
};
