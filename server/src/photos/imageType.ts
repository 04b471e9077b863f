const SIGNATURES = {
  'image/jpeg': Buffer.from('ffd8ff', 'hex'),
  'image/png': Buffer.from('89504e470d0a1a0a', 'hex'),
};

export const HEAD_BYTES = 8;

/** The type that a file's first bytes show, if it is one that the app makes. */
export function imageTypeOf(head: Buffer): string | undefined {
  return Object.entries(SIGNATURES).find(([, signature]) =>
    signature.equals(head.subarray(0, signature.length)),
  )?.[0];
}
