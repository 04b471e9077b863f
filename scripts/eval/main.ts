import { readdirSync } from 'node:fs';
import { basename, join } from 'node:path';
import { modelFromSettings } from '../../server/settings';
import { readLabelledFile, type DraftRow } from './labelledFile';
import { scoreModel } from './scoreModel';
import { scoreCheck, scoreValues, type Share } from './scores';

const REGRESSION_SETS = join(__dirname, '../../test/data');

function print(heading: string, lines: [string, Share][]): void {
  console.log(heading);
  for (const [name, { count, of }] of lines) {
    if (of > 0)
      console.log(
        `  ${name.padEnd(30)} ${((100 * count) / of).toFixed(1).padStart(5)}%  ${count} of ${of}`,
      );
  }
  console.log();
}

function printCheck(heading: string, rows: DraftRow[]): void {
  const score = scoreCheck(rows);
  print(heading, [
    ['Faults caught, twin passed', score.caught],
    ...score.byKind.map(([kind, share]): [string, Share] => [
      `  ${kind}`,
      share,
    ]),
    ['Named as the right kind', score.rightKind],
    ['False alarms', score.falseAlarms],
    ['  as a price or legal wording', score.falseRefusals],
  ]);
}

async function main(given: string[]): Promise<void> {
  const model = process.env.MODEL_URL ? modelFromSettings(process.env) : null;
  // Each note costs a model one or two calls, so by default it gets a single set.
  const defaults = model
    ? ['site-notes.jsonl']
    : readdirSync(REGRESSION_SETS).filter(name => name.endsWith('.jsonl'));
  const paths =
    given.length > 0
      ? given
      : defaults.map(name => join(REGRESSION_SETS, name));
  const files = paths.map(path => ({
    name: basename(path),
    ...readLabelledFile(path),
  }));

  for (const { name, drafts, values } of files) {
    if (values.length > 0) print(name, [['Exact values', scoreValues(values)]]);
    if (drafts.length === 0) continue;
    printCheck(name, drafts);
    if (!model) continue;
    console.log(`Asking ${model.provider} for a draft of each note...`);
    print(
      `${process.env.MODEL_NAME} on ${name}`,
      await scoreModel(model, drafts),
    );
  }
  const withDrafts = files.filter(file => file.drafts.length > 0);
  if (withDrafts.length > 1)
    printCheck(
      'All files',
      withDrafts.flatMap(file => file.drafts),
    );
}

main(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
