import { join } from "node:path";
import type { Mode } from "@football/domain/api/health";
import { SECOND } from "@football/domain/time";
import envPaths from "env-paths";
import proxyAddress from "proxy-addr";
import { z } from "zod";
import { OperatorError } from "./operator-error";

const httpUrl = z
  .url({ protocol: /^https?$/, error: "must be an http(s) address" })
  .transform((url) => url.replace(/\/+$/, ""));

function numberBetween(min: number, max: number): z.ZodCoercedNumber {
  const error = `must be a number from ${min} to ${max}`;
  return z.coerce.number({ error }).min(min, { error }).max(max, { error });
}

function isAddressRange(range: string): boolean {
  try {
    proxyAddress.compile(range);
    return true;
  } catch {
    return false;
  }
}

const port = numberBetween(0, 65_535).int("must be a whole number");
const list = z.string().transform((text) => text.split(/[\s,]+/).filter(Boolean));

const variables = z.object({
  HOST: z.string().default("127.0.0.1"),
  PORT: port.default(3000),
  PUBLIC_URL: httpUrl.optional(),
  DATABASE_URL: z
    .string()
    .regex(/^(postgres(ql)?:\/\/|(?!\w+:\/\/))/, "must be a file path or a postgres:// address")
    .optional(),
  PROVIDER_KEY: z
    .string()
    .regex(/^[!-~]+$/, "must hold no spaces or accents")
    .optional(),
  PROVIDER_URL: httpUrl.default("https://v3.football.api-sports.io"),
  PROVIDER_POLL_SECONDS: numberBetween(0.1, 3600).default(5),
  NEWS_SOURCES: z.string().optional(),
  NEWS_POLL_SECONDS: numberBetween(0.1, 86_400).default(120),
  SMTP_URL: z
    .string()
    .refine(
      (url) => url === "console" || (/^smtps?:\/\/\S+$/.test(url) && URL.canParse(url)),
      "must be console or smtp://…, with any / ? # in its password percent-encoded",
    )
    .optional(),
  MAIL_FROM: z
    .string()
    .regex(/^[^\r\n]+@[^\r\n]+$/, "must hold an e-mail address")
    .optional(),
  TAGGER_URL: httpUrl.optional(),
  TAGGER_MODEL: z.string().optional(),
  IOS_APP_ID: z
    .string()
    .regex(/^[A-Z\d]{10}\.[\w.-]+$/, "must be a team id, a dot and the bundle identifier")
    .optional(),
  ANDROID_PACKAGE: z
    .string()
    .regex(/^\w+(\.\w+)+$/, "must be a package name, such as com.example.scores")
    .optional(),
  ANDROID_CERT_SHA256: list
    .refine(
      (prints) =>
        prints.length > 0 && prints.every((print) => /^[\dA-F]{2}(:[\dA-F]{2}){31}$/i.test(print)),
      "must list SHA-256 fingerprints, each 32 bytes joined by colons",
    )
    .transform((prints) => prints.map((print) => print.toUpperCase()))
    .optional(),
  TRUSTED_PROXIES: list
    .refine((ranges) => ranges.every(isAddressRange), "must list IP addresses or ranges")
    .default([]),
  REQUESTS_PER_SECOND: numberBetween(1, 1_000_000).default(1000),
  METRICS_HOST: z.string().default("127.0.0.1"),
  METRICS_PORT: port.optional(),
  LOG_LEVEL: z.enum(["debug", "info", "warn", "error", "silent"]).optional(),
});

export interface Settings {
  mode: Mode;
  host: string;
  port: number;
  /** Unset, it is the address that the server listens on. */
  publicUrl: string | undefined;
  databaseUrl: string;
  provider: { url: string; key: string; pollInterval: number };
  /** With no `sourcesFile`, the shipped list serves. */
  news: { sourcesFile: string | undefined; pollInterval: number };
  mail: { smtpUrl: string; from: string | undefined };
  tagger: { url: string; model: string | undefined } | undefined;
  /** The installed apps that the server's links may open. */
  phoneApps: {
    ios: { appId: string } | undefined;
    android: { packageName: string; fingerprints: string[] } | undefined;
  };
  trustedProxies: string[];
  requestsPerSecond: number;
  metrics: { host: string; port: number } | undefined;
  logLevel: string;
}

export type Environment = Record<string, string | undefined>;

interface ReadOptions {
  mode?: Mode;
  /** The operator's tools send no mail, so they need no mail settings. */
  sendsMail?: boolean;
}

function isOnThisMachine(url = ""): boolean {
  return URL.canParse(url) && /^(localhost|127(\.\d+){3}|\[::1\])$/.test(new URL(url).hostname);
}

/** False for printed mails, and for a rehearsal whose provider and mail server are both local. */
function mailsFans({ SMTP_URL = "console", PROVIDER_URL }: Environment): boolean {
  return SMTP_URL !== "console" && !(isOnThisMachine(SMTP_URL) && isOnThisMachine(PROVIDER_URL));
}

/** Reads the settings once, and reports every bad one together. Durations become milliseconds. */
export function readSettings(environment: Environment, options: ReadOptions = {}): Settings {
  const given: Environment = Object.fromEntries(
    Object.keys(variables.shape).map((name) => [name, environment[name]?.trim() || undefined]),
  );
  const mode = options.mode ?? (given.PROVIDER_KEY ? "live" : "demo");
  const parsed = variables.safeParse(given);
  const problems =
    parsed.error?.issues.map(({ path, message }) => `${path.join(".")} ${message}`) ?? [];
  if (mode === "live" && options.sendsMail !== false && !given.SMTP_URL) {
    problems.push("SMTP_URL is required when PROVIDER_KEY is set: smtp://… or console");
  }
  if (mode === "live" && options.sendsMail !== false && !given.PUBLIC_URL && mailsFans(given)) {
    problems.push("PUBLIC_URL is required to send mail: the https address that its links lead to");
  }
  if (!given.ANDROID_PACKAGE !== !given.ANDROID_CERT_SHA256) {
    problems.push("ANDROID_PACKAGE and ANDROID_CERT_SHA256 must be set together");
  }
  if (!parsed.success || problems.length > 0) {
    throw new OperatorError(["These settings need fixing:", ...problems].join("\n  "));
  }

  const values = parsed.data;
  const dataFolder = envPaths("football-news-scores", { suffix: "" }).data;
  return {
    mode,
    host: values.HOST,
    port: values.PORT,
    publicUrl: values.PUBLIC_URL,
    databaseUrl: values.DATABASE_URL ?? join(dataFolder, `${mode}.db`),
    provider: {
      url: values.PROVIDER_URL,
      key: values.PROVIDER_KEY ?? "",
      pollInterval: values.PROVIDER_POLL_SECONDS * SECOND,
    },
    news: { sourcesFile: values.NEWS_SOURCES, pollInterval: values.NEWS_POLL_SECONDS * SECOND },
    mail: { smtpUrl: values.SMTP_URL ?? "console", from: values.MAIL_FROM },
    tagger: values.TAGGER_URL ? { url: values.TAGGER_URL, model: values.TAGGER_MODEL } : undefined,
    phoneApps: {
      ios: values.IOS_APP_ID ? { appId: values.IOS_APP_ID } : undefined,
      android: values.ANDROID_PACKAGE
        ? { packageName: values.ANDROID_PACKAGE, fingerprints: values.ANDROID_CERT_SHA256 ?? [] }
        : undefined,
    },
    trustedProxies: values.TRUSTED_PROXIES,
    requestsPerSecond: values.REQUESTS_PER_SECOND,
    metrics:
      values.METRICS_PORT === undefined
        ? undefined
        : { host: values.METRICS_HOST, port: values.METRICS_PORT },
    // The demo keeps its terminal clear for the sign-in mails that it prints.
    logLevel: values.LOG_LEVEL ?? (mode === "live" ? "info" : "warn"),
  };
}
