import { isIP, isIPv6 } from 'node:net';
import { resolve } from 'node:path';
import { MB, PRODUCT_NAME, SECOND } from '@pgc/shared';
import envPaths from 'env-paths';
import { z } from 'zod';
import { SetupError } from './setup-error';
import { isLoopback } from './unsafe-settings';

const ENCODE_PASSWORD = {
  error:
    'must have its user and password percent-encoded: write # as %23, / as %2F, ? as %3F and % as %25',
  abort: true,
};

/** Any of these ends the host early, which can leave a valid address that leads elsewhere. */
const hasRawPassword = (url: string) =>
  /^\w+:\/\/[^/:]*:.*[#/?].*@/.test(url.replace(/\?\w+=.*/, ''));
const hasRawPercent = (url: string) => /%(?![\da-f]{2})/i.test(url);

const urlText = z.string().refine((value) => !hasRawPassword(value), ENCODE_PASSWORD);

function urlWith(protocol: RegExp, example: string) {
  const isValid = (value: string) => protocol.test(URL.parse(value)?.protocol ?? '');
  return urlText.refine(isValid, { error: `must look like ${example}`, abort: true });
}

function listOf(isValid: (item: string) => boolean, what: string) {
  return z
    .string()
    .transform((value) => value.split(/[\s,]+/).filter(Boolean))
    .refine((items) => items.every(isValid), `must list ${what}, separated by commas`)
    .default([]);
}

const isAddress = (value: string) => isIP(value) !== 0;
const isRange = (value: string) => z.union([z.cidrv4(), z.cidrv6()]).safeParse(value).success;
const positiveNumber = z.coerce.number('must be a number above 0').positive();

const Environment = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number('must be a number from 0 to 65535').int().min(0).max(65535).default(8080),
  PUBLIC_URL: urlWith(/^https?:$/, 'https://chat.example.org')
    .transform((value) => new URL(value))
    .refine((url) => url.href === `${url.origin}/`, 'must be an address with no path')
    .optional(),
  DATA_DIR: z.string().default(envPaths('private-group-chat', { suffix: '' }).data),
  DATABASE_URL: urlText
    .regex(/^postgres(ql)?:\/\//, 'must look like postgres://user:password@host/database')
    .optional(),
  REDIS_URL: urlWith(/^rediss?:$/, 'redis://host:6379').optional(),
  S3_URL: urlWith(/^https?:$/, 'https://key:secret@host/bucket')
    .refine((value) => !hasRawPercent(value), ENCODE_PASSWORD)
    .refine((value) => /^\/[^/]+\/?$/.test(new URL(value).pathname), 'must end in a bucket name')
    .optional(),
  SMTP_URL: urlWith(/^smtps?:$/, 'smtps://user:password@host').optional(),
  MAIL_FROM: z.string().includes('@', 'must hold an email address').optional(),
  UNREAD_MAIL_SECONDS: z.coerce
    .number('must be a number from 0 to 604800')
    .min(0)
    .max(604_800)
    .default(600),
  TLS_CERT: z.string().optional(),
  TLS_KEY: z.string().optional(),
  TLS_PROXY: listOf((item) => isAddress(item) || isRange(item), 'IP addresses or ranges'),
  INSECURE_DEV_NETWORK: z.stringbool('must be 1 or 0').default(false),
  SIGN_UP: z.enum(['invite', 'open'], 'must be invite or open').optional(),
  PHONE_APP: z.stringbool('must be 1 or 0').default(false),
  METRICS_TOKEN: z.string().min(16, 'must have at least 16 characters').optional(),
  LOG_LEVEL: z
    .enum(
      ['debug', 'info', 'warn', 'error', 'silent'],
      'must be debug, info, warn, error or silent',
    )
    .default('warn'),
  RATE_LIMIT_FACTOR: positiveNumber.default(1),
  LINK_PREVIEW_ALLOW: listOf(isAddress, 'IP addresses'),
  ACCOUNT_QUOTA_MB: positiveNumber.default(10_240),
  DISK_RESERVE_MB: z.coerce.number('must be a number, 0 or more').min(0).optional(),
});

export const settingNames = Object.keys(Environment.shape);

export type Settings = ReturnType<typeof readSettings>;

export function readSettings(environment: Record<string, string | undefined>) {
  const given = Object.entries(environment).map(([name, value]) => [
    name,
    value?.trim() || undefined,
  ]);
  const { data: env, error } = Environment.safeParse(Object.fromEntries(given));
  if (error) {
    const faults = error.issues.map(({ path, message }) => `${path.join('.')} ${message}`);
    throw new SetupError('These settings are not valid:', faults);
  }

  const host = isIPv6(env.HOST) ? `[${env.HOST}]` : env.HOST;
  const ownUrl = URL.parse(`${env.TLS_CERT ? 'https' : 'http'}://${host}:${env.PORT}`);
  if (!ownUrl) throw new SetupError('HOST must be an IP address or a host name, with no port.');
  const publicUrl = env.PUBLIC_URL ?? ownUrl;
  const isPublic =
    !isLoopback(env.HOST) || !isLoopback(publicUrl.hostname) || env.TLS_PROXY.length > 0;

  return {
    host: env.HOST,
    port: env.PORT,
    /** An origin, with no slash at the end. */
    publicUrl: publicUrl.origin,
    dataDir: resolve(env.DATA_DIR),
    databaseUrl: env.DATABASE_URL,
    redisUrl: env.REDIS_URL,
    s3Url: env.S3_URL,
    smtpUrl: env.SMTP_URL,
    mailFrom: env.MAIL_FROM ?? `${PRODUCT_NAME} <no-reply@${publicUrl.hostname}>`,
    /** 0 for no such mail. */
    unreadMailMs: env.UNREAD_MAIL_SECONDS * SECOND,
    tlsCert: env.TLS_CERT,
    tlsKey: env.TLS_KEY,
    tlsProxy: env.TLS_PROXY,
    insecureDevNetwork: env.INSECURE_DEV_NETWORK,
    signUp: env.SIGN_UP ?? (isPublic ? 'invite' : 'open'),
    hasPhoneApp: env.PHONE_APP,
    metricsToken: env.METRICS_TOKEN,
    logLevel: env.LOG_LEVEL,
    rateLimitFactor: env.RATE_LIMIT_FACTOR,
    linkPreviewAllow: env.LINK_PREVIEW_ALLOW,
    diskReserveBytes: env.DISK_RESERVE_MB && env.DISK_RESERVE_MB * MB,
    accountQuotaBytes: Math.round(env.ACCOUNT_QUOTA_MB * MB),
  };
}
