import 'reflect-metadata';
import { X509Certificate, type KeyObject } from 'node:crypto';
import { X509Certificate as ParsedCertificate } from '@peculiar/x509';
import { compactVerify, decodeJwt } from 'jose';
import { z } from 'zod';
import { InvalidReceipt } from '../../src/entitlements/store';
import { MINUTE } from '../../src/time';

// Apple's root also vouches for developers' own certificates; these extensions mark the store's.
const RECEIPT_SIGNER = '1.2.840.113635.100.6.11.1';
const RECEIPT_AUTHORITY = '1.2.840.113635.100.6.2.1';

const chainSchema = z.tuple([z.string(), z.string(), z.string()]);
const datedSchema = z.object({ signedDate: z.number().optional() });

function parseCertificate(base64: string): X509Certificate {
  return new X509Certificate(Buffer.from(base64, 'base64'));
}

function issuedBy(child: X509Certificate, issuer: X509Certificate): boolean {
  return child.issuer === issuer.subject && child.verify(issuer.publicKey);
}

function marked(certificate: X509Certificate, extension: string): boolean {
  return new ParsedCertificate(certificate.toString()).extensions.some(
    ({ type }) => type === extension,
  );
}

function validAt(certificate: X509Certificate, time: number): boolean {
  return (
    Date.parse(certificate.validFrom) - MINUTE <= time &&
    time <= Date.parse(certificate.validTo) + MINUTE
  );
}

export type SigningKeys = (chain: unknown, signedAt: number) => KeyObject;

/** Gives the key of a chain that leads to the root. A chain's own third certificate is ignored. */
export function signingKeysUnder(rootCertificate: string): SigningKeys {
  const root = new X509Certificate(rootCertificate);
  // Apple signs with one chain for months, and checking it is most of a receipt's cost.
  const proven = new Set<string>();

  return (chain, signedAt) => {
    const [first, second] = chainSchema.parse(chain);
    const leaf = parseCertificate(first);
    const authority = parseCertificate(second);
    const name = leaf.fingerprint256 + authority.fingerprint256;
    const trusted =
      proven.has(name) ||
      (issuedBy(authority, root) &&
        authority.ca &&
        issuedBy(leaf, authority) &&
        marked(authority, RECEIPT_AUTHORITY) &&
        marked(leaf, RECEIPT_SIGNER));
    if (!trusted) throw new Error('The certificate chain is not trusted.');
    proven.add(name);
    if (![leaf, authority, root].every(each => validAt(each, signedAt))) {
      throw new Error('A certificate was not valid at the time of signing.');
    }
    return leaf.publicKey;
  };
}

/** The payload of a JWS that the App Store signed. */
export async function openSigned(
  jws: string,
  keyOf: SigningKeys,
  now: Date,
): Promise<unknown> {
  try {
    const payload = decodeJwt(jws);
    const signedAt = datedSchema.parse(payload).signedDate ?? now.getTime();
    await compactVerify(jws, ({ x5c }) => keyOf(x5c, signedAt), {
      algorithms: ['ES256'],
    });
    return payload;
  } catch (cause) {
    throw new InvalidReceipt('The App Store did not sign this.', { cause });
  }
}
