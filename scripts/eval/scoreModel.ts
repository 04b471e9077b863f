import {
  checkDraft,
  DRAFT_DEADLINE_MS,
  type DraftRequest,
  type FindingKind,
} from '@sayslip/core';
import { composeDraft } from '../../server/src/drafts/compose';
import { ModelError, type Model } from '../../server/src/drafts/model';
import { KINDS, type DraftRow } from './labelledFile';
import { shareOf, type Share } from './scores';

interface Outcome {
  calls: number;
  kinds: FindingKind[];
  failure?: string;
}

/** Drafts each note once, as the server would, and counts what its user would have got. */
export async function scoreModel(
  model: Model,
  rows: DraftRow[],
): Promise<[string, Share][]> {
  const outcomes: Outcome[] = [];
  for (const [roughNote, type] of new Map(
    rows.map(row => [row.note, row.type]),
  )) {
    outcomes.push(await tryDraft(model, { roughNote, type }));
  }
  const isClean = ({ failure, kinds }: Outcome): boolean =>
    !failure && kinds.length === 0;
  const line = (
    name: string,
    test: (outcome: Outcome) => boolean,
  ): [string, Share] => [name, shareOf(outcomes, test)];
  const failures = new Set(outcomes.flatMap(outcome => outcome.failure ?? []));
  const details = (lines: [string, Share][]): [string, Share][] =>
    lines.filter(([, share]) => share.count > 0);
  return [
    line('Clean at once', outcome => isClean(outcome) && outcome.calls === 1),
    line(
      'Clean when asked again',
      outcome => isClean(outcome) && outcome.calls > 1,
    ),
    line('Shown with a warning', outcome => outcome.kinds.length > 0),
    ...details(
      KINDS.map(kind =>
        line(`  ${kind}`, outcome => outcome.kinds.includes(kind)),
      ),
    ),
    line('No draft', outcome => outcome.failure !== undefined),
    ...[...failures].map(failure =>
      line(`  ${failure}`, outcome => outcome.failure === failure),
    ),
  ];
}

async function tryDraft(model: Model, request: DraftRequest): Promise<Outcome> {
  let calls = 0;
  const counted: Model = {
    provider: model.provider,
    complete(call) {
      calls += 1;
      return model.complete(call);
    },
  };
  try {
    const draft = await composeDraft(
      counted,
      request,
      AbortSignal.timeout(DRAFT_DEADLINE_MS.server),
    );
    return {
      calls,
      kinds: checkDraft(request.roughNote, draft).findings.map(
        finding => finding.kind,
      ),
    };
  } catch (error) {
    if (!(error instanceof ModelError)) throw error;
    return { calls, kinds: [], failure: error.message };
  }
}
