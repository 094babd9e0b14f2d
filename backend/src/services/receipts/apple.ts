import { X509Certificate } from 'node:crypto';
import { X509Certificate as ParsedCertificate } from '@peculiar/x509';
import { decodeProtectedHeader, jwtVerify } from 'jose';

export interface AppleStore {
  root: X509Certificate;
  bundleId: string;
  productId: string;
}

/** Apple's root also vouches for developers' own certificates. These extensions mark the App Store's. */
const RECEIPT_SIGNER_OID = '1.2.840.113635.100.6.11.1';
const INTERMEDIATE_OID = '1.2.840.113635.100.6.2.1';

const issuedBy = (certificate: X509Certificate, issuer: X509Certificate): boolean =>
  issuer.ca && certificate.checkIssued(issuer) && certificate.verify(issuer.publicKey);

const hasExtension = (certificate: X509Certificate, oid: string): boolean =>
  new ParsedCertificate(new Uint8Array(certificate.raw)).getExtension(oid) !== null;

const validAt = (certificate: X509Certificate, time: number): boolean =>
  Date.parse(certificate.validFrom) <= time && time <= Date.parse(certificate.validTo);

/** The purchase's id, or null for a receipt that does not prove one. Throws on one that cannot be read. */
export async function applePurchaseId(receipt: string, store: AppleStore): Promise<string | null> {
  const { x5c = [] } = decodeProtectedHeader(receipt);
  if (x5c.length !== 3) return null;
  // The third is the sender's copy of the root, and proves nothing.
  const [leaf, intermediate] = x5c.slice(0, 2).map((der) => new X509Certificate(Buffer.from(der, 'base64')));
  if (!leaf || !intermediate || !issuedBy(intermediate, store.root) || !issuedBy(leaf, intermediate))
    return null;
  if (!hasExtension(leaf, RECEIPT_SIGNER_OID) || !hasExtension(intermediate, INTERMEDIATE_OID)) return null;

  const { payload } = await jwtVerify(receipt, leaf.publicKey, { algorithms: ['ES256'] });
  const { signedDate, environment, originalTransactionId } = payload;
  const proven =
    // A lifetime purchase outlives the certificate that signed it.
    typeof signedDate === 'number' &&
    [leaf, intermediate, store.root].every((certificate) => validAt(certificate, signedDate)) &&
    // App Review sends Sandbox receipts to the production server.
    (environment === 'Production' || environment === 'Sandbox') &&
    payload.bundleId === store.bundleId &&
    payload.productId === store.productId &&
    payload.revocationDate === undefined &&
    typeof originalTransactionId === 'string';
  return proven ? `apple:${environment}:${originalTransactionId}` : null;
}
