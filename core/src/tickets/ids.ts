import { v4, v5 } from 'uuid';

/** Hermes has no crypto of its own, so callers bring 16 random bytes. */
export function idFromBytes(random: Uint8Array): string {
  return v4({ random });
}

/** Every device that derives an id for the same purpose from the same source gets the same one. */
export function derivedId(
  purpose: 'revision' | 'copy' | 'line',
  sourceId: string,
): string {
  return v5(`sayslip:${purpose}:${sourceId}`, v5.URL);
}

/** "7F3A-92C1", from the random start of a ticket's first id. */
export function referenceOf(id: string): string {
  return `${id.slice(0, 4)}-${id.slice(4, 8)}`.toUpperCase();
}
