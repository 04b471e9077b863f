/** How surely words mean what they seem to, from 0 for not at all up to `PLAIN`. */
export type Certainty = number;

export const FAINT = 1;
export const POSSIBLE = 2;
export const LIKELY = 3;
export const PLAIN = 4;
