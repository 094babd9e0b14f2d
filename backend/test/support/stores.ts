import { generateKeyPairSync, sign } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { BasicConstraintsExtension, Extension, X509CertificateGenerator } from '@peculiar/x509';
import { SignJWT } from 'jose';
import { tempFolder } from './folders';

const APP_ID = 'test.nursing';
const PRODUCT_ID = 'pro';
const ASN1_NULL = new Uint8Array([5, 0]);
const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };

interface Issued {
  name: string;
  keys: CryptoKeyPair;
  der: string;
}

async function issue(name: string, issuer: Issued | null, ca: boolean, oid?: string): Promise<Issued> {
  const keys = await crypto.subtle.generateKey(ALGORITHM, true, ['sign', 'verify']);
  const certificate = await X509CertificateGenerator.create({
    subject: name,
    issuer: issuer?.name ?? name,
    notBefore: new Date('2020-01-01'),
    notAfter: new Date('2022-01-01'),
    publicKey: keys.publicKey,
    signingKey: (issuer?.keys ?? keys).privateKey,
    signingAlgorithm: ALGORITHM,
    extensions: [new BasicConstraintsExtension(ca), ...(oid ? [new Extension(oid, false, ASN1_NULL)] : [])],
  });
  return { name, keys, der: certificate.toString('base64') };
}

export const newRoot = () => issue('CN=Root', null, true);
const trustedRoot = await newRoot();

/** Leaf first. All have long expired, as those of an old purchase would have. */
export async function appleChain({
  root = trustedRoot,
  intermediateIsCa = true,
  intermediateOid = '1.2.840.113635.100.6.2.1',
  leafOid = '1.2.840.113635.100.6.11.1',
} = {}) {
  const intermediate = await issue('CN=Intermediate', root, intermediateIsCa, intermediateOid);
  return [await issue('CN=Leaf', intermediate, false, leafOid), intermediate, root];
}

export async function appleReceipt(changes = {}, given?: Issued[]) {
  const chain = given ?? (await appleChain());
  return new SignJWT({
    originalTransactionId: '2000001',
    transactionId: '2000001',
    bundleId: APP_ID,
    productId: PRODUCT_ID,
    environment: 'Production',
    signedDate: Date.parse('2021-06-01'),
    ...changes,
  })
    .setProtectedHeader({ alg: 'ES256', x5c: chain.map(({ der }) => der) })
    .sign(chain[0].keys.privateKey);
}

export const newPlayKeys = () => generateKeyPairSync('rsa', { modulusLength: 2048 });
const playKeys = newPlayKeys();

export function googleReceipt(changes = {}, keys = playKeys) {
  const purchase = JSON.stringify({
    packageName: APP_ID,
    productId: PRODUCT_ID,
    purchaseState: 0,
    purchaseToken: 'token-1',
    ...changes,
  });
  const signature = sign('RSA-SHA1', Buffer.from(purchase), keys.privateKey).toString('base64');
  return JSON.stringify({ purchase, signature });
}

/** The settings under which the receipts above are good. */
export function storeSettings() {
  const file = path.join(tempFolder(), 'root.cer');
  writeFileSync(file, Buffer.from(trustedRoot.der, 'base64'));
  return {
    PRO_PRODUCT_ID: PRODUCT_ID,
    APPLE_BUNDLE_ID: APP_ID,
    APPLE_ROOT_CERT: file,
    GOOGLE_PACKAGE_NAME: APP_ID,
    GOOGLE_PUBLIC_KEY: playKeys.publicKey.export({ format: 'der', type: 'spki' }).toString('base64'),
  };
}
