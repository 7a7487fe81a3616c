import { KeyObject, sign, webcrypto } from 'node:crypto';
import { BasicConstraintsExtension, Extension, X509CertificateGenerator } from '@peculiar/x509';

const KEY_ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const ASN1_NULL = Uint8Array.of(5, 0);
/** The extensions that mark Apple's intermediate and leaf certificates. */
const INTERMEDIATE_OID = '1.2.840.113635.100.6.2.1';
const LEAF_OID = '1.2.840.113635.100.6.11.1';

interface Issuer {
  name: string;
  privateKey: webcrypto.CryptoKey;
}

async function issueCertificate(name: string, extensions: Extension[], issuer?: Issuer) {
  const { publicKey, privateKey } = await webcrypto.subtle.generateKey(KEY_ALGORITHM, true, [
    'sign',
    'verify',
  ]);
  const certificate = await X509CertificateGenerator.create({
    subject: name,
    issuer: issuer?.name ?? name,
    publicKey,
    signingKey: issuer?.privateKey ?? privateKey,
    signingAlgorithm: KEY_ALGORITHM,
    extensions,
  });
  return { name, privateKey, der: Buffer.from(certificate.rawData) };
}

function encodeJwsPart(value: object): string {
  return Buffer.from(JSON.stringify(value)).toString('base64url');
}

/** Creates a certificate chain shaped like the App Store's, and signs payloads with its leaf. */
export async function createAppleSigner() {
  const authority = new BasicConstraintsExtension(true);
  const root = await issueCertificate('CN=Test root', [authority]);
  const intermediateMarker = new Extension(INTERMEDIATE_OID, false, ASN1_NULL);
  const intermediate = await issueCertificate('CN=Test intermediate', [authority, intermediateMarker], root);
  const leaf = await issueCertificate(
    'CN=Test leaf',
    [new Extension(LEAF_OID, false, ASN1_NULL)],
    intermediate,
  );
  const header = { alg: 'ES256', x5c: [leaf, intermediate, root].map(({ der }) => der.toString('base64')) };

  function signPayload(payload: object): string {
    const content = `${encodeJwsPart(header)}.${encodeJwsPart({ signedDate: Date.now(), ...payload })}`;
    const key = KeyObject.from(leaf.privateKey);
    const signature = sign('sha256', Buffer.from(content), { key, dsaEncoding: 'ieee-p1363' });
    return `${content}.${signature.toString('base64url')}`;
  }

  return { rootCertificate: root.der, signPayload };
}
