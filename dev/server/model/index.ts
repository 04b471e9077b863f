import { setTimeout as sleep } from 'node:timers/promises';
import { draftRequestSchema } from '@sayslip/core';
import type { Model } from '../../../server/src/drafts/model';
import { HOUR, SECOND } from '../../../server/src/time';
import { tidy, withoutAQuantity } from './tidy';

export const MODEL_MODES = [
  'faithful',
  'dropNumber',
  'slow',
  'timeout',
] as const;

type ModelMode = (typeof MODEL_MODES)[number];

const DELAYS: Partial<Record<ModelMode, number>> = {
  slow: 4 * SECOND,
  timeout: HOUR,
};

export interface StandInModel extends Model {
  mode: ModelMode;
}

/** Tidies the note by rule, so that the app can be tried without a model. */
export function createStandInModel(): StandInModel {
  const model: StandInModel = {
    provider: 'the stand-in model on this computer',
    mode: 'faithful',
    async complete({ messages, signal }) {
      const { mode } = model;
      const [, order, earlierAnswer] = messages;
      // The same rules would give the same draft again.
      if (earlierAnswer) return earlierAnswer.content;
      await sleep(DELAYS[mode], null, { signal });
      const { type, roughNote } = draftRequestSchema.parse(
        JSON.parse(order?.content ?? ''),
      );
      const note =
        mode === 'dropNumber' ? withoutAQuantity(roughNote) : roughNote;
      return JSON.stringify(tidy({ type, roughNote: note }));
    },
  };
  return model;
}
