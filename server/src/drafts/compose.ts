import {
  checkDraft,
  type Draft,
  type DraftRequest,
  type Finding,
} from '@sayslip/core';
import { emptyFields, readAnswer } from './answer';
import { ModelError, type ChatMessage, type Model } from './model';
import { ANSWER_SCHEMA, correctionMessages, draftingMessages } from './prompt';

interface Checked {
  draft: Draft;
  findings: Finding[];
}

function mayBeShown({ draft, findings }: Checked): boolean {
  return (
    emptyFields(draft).length === 0 &&
    findings.every(({ kind }) => kind !== 'price' && kind !== 'legal')
  );
}

/** Asks the model, and once more if the check finds a fault. Rejects unless a draft may be shown. */
export async function composeDraft(
  model: Model,
  request: DraftRequest,
  signal: AbortSignal,
): Promise<Draft> {
  async function ask(messages: ChatMessage[]): Promise<Checked> {
    const draft = readAnswer(
      await model.complete({ messages, answerSchema: ANSWER_SCHEMA, signal }),
      request.roughNote,
    );
    return { draft, findings: checkDraft(request.roughNote, draft).findings };
  }

  const first = await ask(draftingMessages(request));
  if (mayBeShown(first) && first.findings.length === 0) return first.draft;

  const second = await ask(
    correctionMessages(request, first.draft, first.findings),
  ).catch(() => first);
  const [better] = [first, second]
    .filter(mayBeShown)
    .sort((a, b) => a.findings.length - b.findings.length);
  if (!better) {
    throw new ModelError(
      'The draft has a price, legal wording, a refusal or an empty field.',
    );
  }
  return better.draft;
}
