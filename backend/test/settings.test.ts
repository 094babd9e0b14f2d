import { expect, it } from 'vitest';
import { readSettings } from '../src/settings';
import { testServer } from './support/servers';
import { storeSettings } from './support/stores';

it('has defaults, which an empty value leaves alone', () => {
  expect(readSettings({ PORT: '', DATABASE_URL: ' ' })).toMatchObject({
    host: '127.0.0.1',
    port: 8080,
    dataDir: expect.stringContaining('nursing-interview-practice'),
    databaseUrl: undefined,
    rateLimitPerMinute: 60,
    freeReviewsPerDay: 5000,
    trustedProxies: [],
  });
});

it.each([
  ['PORT', 'eighty'],
  ['PORT', '70000'],
  ['RATE_LIMIT_PER_MINUTE', '-4'],
  ['FREE_REVIEWS_PER_DAY', '1.5'],
  ['DATABASE_URL', 'mysql://me:secret@localhost/db'],
  ['MODEL_URL', 'localhost:9000'],
  ['MODEL_PROVIDER', 'Acme'],
  ['REPORT_EMAIL', 'nobody'],
  ['TRUST_PROXY', 'true'],
  ['TRUST_PROXY', '10.0.0.0/33'],
  ['APPLE_ROOT_CERT', 'missing.cer'],
  ['GOOGLE_PUBLIC_KEY', 'secret'],
])('names %s, but not its value, when it is %s', (name, value) => {
  const read = () => readSettings({ ...storeSettings(), [name]: value });
  expect(read).toThrow(`${name} must`);
  expect(read).not.toThrow(value);
});

it.each(['PRO_PRODUCT_ID', 'APPLE_BUNDLE_ID', 'APPLE_ROOT_CERT', 'GOOGLE_PACKAGE_NAME', 'GOOGLE_PUBLIC_KEY'])(
  'refuses stores that are set up without %s',
  (name) => {
    expect(() => readSettings({ ...storeSettings(), [name]: '' })).toThrow(`${name} must be set too`);
  },
);

it('says what to change when the port is taken or the ledger cannot be opened', async () => {
  const { port } = new URL((await testServer()).url);
  await expect(testServer({ env: { PORT: port } })).rejects.toThrow('Set another HOST or PORT');
  await expect(testServer({ env: { DATA_DIR: 'package.json' } })).rejects.toThrow('in DATA_DIR');
});
