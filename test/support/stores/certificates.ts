import 'reflect-metadata';
import { webcrypto } from 'node:crypto';
import {
  BasicConstraintsExtension,
  Extension,
  X509CertificateGenerator,
} from '@peculiar/x509';
import { CompactSign } from 'jose';

const ASN1_NULL = new Uint8Array([5, 0]);

interface CertificateOptions {
  name?: string;
  curve?: string;
  ca?: boolean;
  marker?: string | null;
  notBefore?: Date;
  notAfter?: Date;
  issuerName?: string;
  signingKey?: webcrypto.CryptoKey;
}

async function issue({
  name,
  curve = 'P-384',
  ca = true,
  marker,
  notBefore = new Date('2020-01-01'),
  notAfter = new Date('2049-01-01'),
  issuerName = name,
  signingKey,
}: CertificateOptions) {
  const { publicKey, privateKey } = await webcrypto.subtle.generateKey(
    { name: 'ECDSA', namedCurve: curve },
    true,
    ['sign', 'verify'],
  );
  const certificate = await X509CertificateGenerator.create({
    subject: name,
    issuer: issuerName,
    notBefore,
    notAfter,
    publicKey,
    signingKey: signingKey ?? privateKey,
    signingAlgorithm: { name: 'ECDSA', hash: 'SHA-384' },
    extensions: [
      new BasicConstraintsExtension(ca, undefined, true),
      ...(marker ? [new Extension(marker, false, ASN1_NULL)] : []),
    ],
  });
  return {
    certificate,
    asIssuer: { issuerName: name, signingKey: privateKey },
  };
}

export type Chain = Awaited<ReturnType<typeof makeChain>>;

export interface ChainOptions {
  root?: Awaited<ReturnType<typeof issue>>;
  authority?: CertificateOptions;
  leaf?: CertificateOptions;
}

/** Three certificates shaped like the App Store's. The options bend one of them. */
export async function makeChain(options: ChainOptions = {}) {
  const root = options.root ?? (await issue({ name: 'CN=Test root' }));
  const authority = await issue({
    name: 'CN=Test authority',
    marker: '1.2.840.113635.100.6.2.1',
    ...root.asIssuer,
    ...options.authority,
  });
  const leaf = await issue({
    name: 'CN=Test signer',
    curve: 'P-256',
    ca: false,
    marker: '1.2.840.113635.100.6.11.1',
    ...authority.asIssuer,
    ...options.leaf,
  });
  const x5c = [leaf, authority, root].map(({ certificate }) =>
    certificate.toString('base64'),
  );
  return {
    root,
    x5c,
    sign: (payload: object, header: object = {}) =>
      new CompactSign(Buffer.from(JSON.stringify(payload)))
        .setProtectedHeader({ alg: 'ES256', x5c, ...header })
        .sign(leaf.asIssuer.signingKey),
  };
}
