import { createPublicKey, X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { isIP } from 'node:net';
import envPaths from 'env-paths';
import { number, type NumberSchema, object, string, type StringSchema, ValidationError } from 'yup';
import type { Stores } from './services/receipts/receipts';
import { StartupError } from './startup-error';

export interface Settings {
  host: string;
  port: number;
  dataDir: string;
  databaseUrl: string | undefined;
  model: Record<'model' | 'modelUrl' | 'modelName' | 'modelKey', string | undefined>;
  /** The third party whose model is at `modelUrl`, as users are told it. */
  modelProvider: string | undefined;
  reportEmail: string | undefined;
  rateLimitPerMinute: number;
  freeReviewsPerDay: number;
  trustedProxies: string[];
  stores: Stores;
}

function wholeNumber(min: number, max: number): NumberSchema {
  const message = `\${path} must be a whole number from ${min} to ${max}.`;
  return number().typeError(message).integer(message).min(min, message).max(max, message);
}

function url(protocols: string[], example: string): StringSchema {
  return string().test(
    'url',
    `\${path} must be a URL such as ${example}.`,
    (value) => value === undefined || (URL.canParse(value) && protocols.includes(new URL(value).protocol)),
  );
}

const splitList = (list = ''): string[] => list.split(/[\s,]+/).filter(Boolean);

function isAddressRange(range: string): boolean {
  const [, address = '', bits = 1] = /^([^/]+)(?:\/([1-9]\d*))?$/.exec(range) ?? [];
  return range === 'loopback' || (isIP(address) > 0 && Number(bits) <= (isIP(address) === 4 ? 32 : 128));
}

const schema = object({
  HOST: string().default('127.0.0.1'),
  PORT: wholeNumber(0, 65_535).default(8080),
  DATA_DIR: string().default(() => envPaths('nursing-interview-practice', { suffix: '' }).data),
  DATABASE_URL: url(['postgres:', 'postgresql:'], 'postgres://user:password@host/database'),
  MODEL: string(),
  MODEL_URL: url(['http:', 'https:'], 'http://127.0.0.1:8000/v1'),
  MODEL_NAME: string(),
  MODEL_KEY: string(),
  MODEL_PROVIDER: string().test(
    'used',
    '${path} must be unset unless MODEL_URL is set, since it tells users that their answers go there.',
    (value, { parent }) => value === undefined || parent.MODEL_URL !== undefined,
  ),
  REPORT_EMAIL: string().email('${path} must be an e-mail address.'),
  RATE_LIMIT_PER_MINUTE: wholeNumber(1, 1e9).default(60),
  FREE_REVIEWS_PER_DAY: wholeNumber(0, 1e9).default(5000),
  TRUST_PROXY: string().test(
    'ranges',
    '${path} must list your proxies by address or range, such as 127.0.0.1,10.0.0.0/8.',
    (value) => splitList(value).every(isAddressRange),
  ),
  PRO_PRODUCT_ID: string(),
  APPLE_BUNDLE_ID: string(),
  APPLE_ROOT_CERT: string(),
  GOOGLE_PACKAGE_NAME: string(),
  GOOGLE_PUBLIC_KEY: string(),
});

type Values = ReturnType<typeof schema.validateSync>;

function validate(env: NodeJS.ProcessEnv): Values {
  const given = Object.keys(schema.fields).map((name) => [name, env[name]?.trim() || undefined]);
  try {
    return schema.validateSync(Object.fromEntries(given), { abortEarly: false });
  } catch (error) {
    throw error instanceof ValidationError ? new StartupError([...new Set(error.errors)].join('\n')) : error;
  }
}

function load<T>(read: () => T, complaint: string): T {
  try {
    return read();
  } catch {
    throw new StartupError(complaint);
  }
}

function readStores(values: Values): Stores {
  const need = (name: keyof Values, store: string): string => {
    if (!values[name]) throw new StartupError(`${name} must be set too, to check ${store} receipts.`);
    return String(values[name]);
  };
  const stores: Stores = {};
  if (values.APPLE_BUNDLE_ID || values.APPLE_ROOT_CERT) {
    const file = need('APPLE_ROOT_CERT', 'App Store');
    stores.apple = {
      bundleId: need('APPLE_BUNDLE_ID', 'App Store'),
      productId: need('PRO_PRODUCT_ID', 'App Store'),
      root: load(
        () => new X509Certificate(readFileSync(file)),
        'APPLE_ROOT_CERT must be the path of a certificate file, in DER or PEM.',
      ),
    };
  }
  if (values.GOOGLE_PACKAGE_NAME || values.GOOGLE_PUBLIC_KEY) {
    const key = Buffer.from(need('GOOGLE_PUBLIC_KEY', 'Google Play'), 'base64');
    stores.google = {
      packageName: need('GOOGLE_PACKAGE_NAME', 'Google Play'),
      productId: need('PRO_PRODUCT_ID', 'Google Play'),
      publicKey: load(
        () => createPublicKey({ key, format: 'der', type: 'spki' }),
        'GOOGLE_PUBLIC_KEY must be the Base64 licence key that the Play Console shows.',
      ),
    };
  }
  return stores;
}

/** Throws a `StartupError` that names what is wrong. It quotes no value, since some are secrets. */
export function readSettings(env: NodeJS.ProcessEnv): Settings {
  const values = validate(env);
  return {
    host: values.HOST,
    port: values.PORT,
    dataDir: values.DATA_DIR,
    databaseUrl: values.DATABASE_URL,
    model: {
      model: values.MODEL,
      modelUrl: values.MODEL_URL,
      modelName: values.MODEL_NAME,
      modelKey: values.MODEL_KEY,
    },
    modelProvider: values.MODEL_PROVIDER,
    reportEmail: values.REPORT_EMAIL,
    rateLimitPerMinute: values.RATE_LIMIT_PER_MINUTE,
    freeReviewsPerDay: values.FREE_REVIEWS_PER_DAY,
    trustedProxies: splitList(values.TRUST_PROXY),
    stores: readStores(values),
  };
}
