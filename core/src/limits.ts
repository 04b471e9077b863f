export const LIMITS = {
  note: 4_000,
  longText: 10_000,
  shortText: 500,
  lines: 200,
  /** Amounts stay below this. */
  amount: 10_000_000,
  hoursPerLine: 24,
  taxPercent: 100,
  signatureChars: 100_000,
  photos: 20,
  screenshots: 3,
  /** A merged draft has every device's photos, and remembers each one ever removed. */
  mergedPhotos: 500,
  removedPhotos: 5_000,
  ticketNumber: 1_000_000_000,
  photoBytes: 15 * 1024 * 1024,
  jsonBytes: 1024 * 1024,
} as const;
