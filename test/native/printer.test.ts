import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { setImmediate } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { createPrinter, PRINT_TIMEOUT_MS } from '../../native/printer';
import { createFiles } from './support/libraries';

const job = (html, fileName = 'Ticket 12') => ({
  html,
  fileName,
  page: { width: 595.28, height: 841.89, margin: 36 },
});
const textOf = file => readFileSync(fileURLToPath(file.uri), 'utf8');

let files;
let generatePDF;
beforeEach(() => {
  files = createFiles();
  let busy = false;
  generatePDF = jest.fn(async ({ html }) => {
    if (busy) throw new Error('CONVERSION_IN_PROGRESS');
    busy = true;
    await setImmediate();
    busy = false;
    const filePath = `${files.TemporaryDirectoryPath}${html}.pdf`;
    writeFileSync(filePath, `%PDF-${html}`);
    return { filePath };
  });
});
afterEach(() => {
  jest.useRealTimers();
  files.destroy();
});

test('prints asked for at once take turns, and each keeps its own file', async () => {
  const printer = createPrinter(generatePDF, files);
  const printed = await Promise.all(
    ['a', 'b', 'c'].map(html => printer.print(job(html))),
  );
  expect(printed.map(textOf)).toEqual(['%PDF-a', '%PDF-b', '%PDF-c']);
});

test('a PDF is white, of the size asked for, and in the cache under a safe name', async () => {
  const file = await createPrinter(generatePDF, files).print(
    job('a', 'T&M 12/2'),
  );
  expect(generatePDF).toHaveBeenCalledWith({
    html: 'a',
    width: 595,
    height: 842,
    padding: 36,
    bgColor: '#ffffff',
    shouldPrintBackgrounds: true,
  });
  expect(file.name).toBe('T-M 12-2.pdf');
  expect(fileURLToPath(file.uri)).toBe(
    `${files.CachesDirectoryPath}/pdf/1/${file.name}`,
  );
});

test('a print that never answers times out, and the one behind it runs', async () => {
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] });
  const printer = createPrinter(
    generatePDF.mockReturnValueOnce(new Promise(() => {})),
    files,
  );
  const stuck = printer.print(job('a')).catch(error => error.message);
  const next = printer.print(job('b'));
  await setImmediate();

  jest.advanceTimersByTime(PRINT_TIMEOUT_MS);

  expect(await stuck).toBe('The PDF took too long.');
  expect(textOf(await next)).toBe('%PDF-b');
  expect(jest.getTimerCount()).toBe(0);
});

test.each(['missing', 'empty'])(
  'success with a file that is %s is a failure',
  async kind => {
    const filePath = `${files.TemporaryDirectoryPath}lost.pdf`;
    if (kind === 'empty') writeFileSync(filePath, '');
    const printer = createPrinter(
      generatePDF.mockResolvedValueOnce({ filePath }),
      files,
    );
    await expect(printer.print(job('a'))).rejects.toThrow('could not be saved');
    expect(textOf(await printer.print(job('b')))).toBe('%PDF-b');
  },
);

test("an earlier run's PDFs are cleared", async () => {
  const old = await createPrinter(generatePDF, files).print(job('a', 'Old'));
  await createPrinter(generatePDF, files).print(job('b'));
  expect(existsSync(fileURLToPath(old.uri))).toBe(false);
});
