import type { PrintJob } from '../../device';
import type { Html } from './html';

// Paper has its own colors: it doesn't follow the app's light or dark theme.
const INK = '#0f172a';
const QUIET = '#475569';
const ACCENT = '#1e40af';
const TINT = '#eff6ff';
const RULE = '#cbd5e1';
const DANGER = '#b91c1c';

/** Spelled as code points, so no text can end the string or the style element. */
const cssString = (text: string): string =>
  `"${Array.from(text, letter => `\\${letter.codePointAt(0)?.toString(16)} `).join('')}"`;

// Image heights leave a page a fifteenth to spare, because iOS prints CSS lengths that much larger.
export function styleSheet(page: PrintJob['page'], footer: string): Html {
  const font = `'Helvetica Neue', Roboto, Arial, sans-serif`;
  const footerStyle = `font: 7.5pt ${font}; color: ${QUIET};`;
  return {
    markup: `<style>
@page {
  size: ${page.width}pt ${page.height}pt;
  margin: ${page.margin}pt;
  @bottom-left { content: ${cssString(footer)}; ${footerStyle} }
  @bottom-right { content: counter(page) " / " counter(pages); ${footerStyle} }
}
* { box-sizing: border-box; margin: 0; padding: 0; }
html { background: #fff; -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none; }
body { padding: 0 1pt; font: 10pt/1.4 ${font}; font-variant-ligatures: none; color: ${INK}; word-break: break-word; }
table { width: 100%; border-collapse: collapse; }
td, th { vertical-align: top; text-align: left; }
tr, .totals, .approval { break-inside: avoid; }
h1 { font-size: 17pt; line-height: 1.2; margin-bottom: 2pt; }
h2 { font-size: 13pt; line-height: 1.25; }
h3 { font-size: 8.5pt; color: ${QUIET}; margin-bottom: 1pt; }
h2, h3, thead { break-after: avoid; }
.typed { white-space: pre-wrap; }
.strong { font-weight: bold; }
.quiet { color: ${QUIET}; font-size: 9pt; }
.small { color: ${QUIET}; font-size: 8pt; }
.figure { text-align: right; white-space: nowrap; }
.due { font-size: 15pt; line-height: 1.15; font-weight: bold; }
.voided .due, .voided .totals tr:last-child td { text-decoration: line-through; }

.letterhead { border-bottom: 2pt solid ${ACCENT}; }
.letterhead td { padding-bottom: 10pt; }
.logo { padding-right: 12pt; }
.logo img { display: block; max-width: 110pt; max-height: 48pt; }
.business { width: 100%; }
.identity { padding: 3pt 0 0 16pt; text-align: right; white-space: nowrap; }
.name { font-size: 11.5pt; font-weight: bold; color: ${ACCENT}; }

.void { margin-top: 12pt; padding: 7pt 10pt; border: 1.5pt solid; color: ${DANGER}; }
.void strong { font-size: 14pt; margin-right: 6pt; }
.watermark { position: fixed; top: 230pt; left: 0; width: 100%; text-align: center; }
.watermark span { display: inline-block; transform: rotate(-28deg); font-size: 140pt; font-weight: bold; color: ${DANGER}; opacity: 0.13; }

.overview { margin-top: 14pt; }
.party { width: 50%; padding-right: 16pt; }
.date { padding-right: 28pt; white-space: nowrap; }
.work { margin: 14pt 0; padding-top: 14pt; border-top: 0.5pt solid ${RULE}; }
.work h3 { margin-top: 8pt; }

.lines { margin-top: 10pt; }
.lines th, .lines td, .totals th, .totals td { padding: 4pt 8pt; }
.lines th { background: ${TINT}; color: ${ACCENT}; font-size: 9pt; white-space: nowrap; }
.lines th + th { width: 84pt; text-align: right; }
.lines td { border-bottom: 0.5pt solid ${RULE}; }
.quantity { min-width: 84pt; text-align: right; }
.totals { padding-top: 6pt; break-before: avoid; }
.totals table { width: 220pt; margin-left: auto; }
.totals th { font-weight: normal; white-space: nowrap; }
.totals th, .totals td { padding-top: 0; }
.totals tr:last-child > * { padding-top: 5pt; border-top: 1.5pt solid ${INK}; font-size: 13pt; font-weight: bold; }
.totals p, .overleaf { padding-right: 8pt; break-before: avoid; }

.approval { margin-top: 16pt; padding: 11pt 12pt; border: 0.75pt solid ${RULE}; border-radius: 4pt; }
.record p + p { margin-top: 4pt; }
.record span { display: inline-block; }
.signature { width: 212pt; padding-left: 14pt; vertical-align: middle; }
.signature div { width: 198pt; border-bottom: 0.75pt solid ${QUIET}; }
.signature svg { display: block; margin: 0 auto; }

.own-page { break-before: page; page-break-before: always; }
.page-head { margin-bottom: 12pt; border-bottom: 2pt solid ${ACCENT}; }
.page-head td { padding-bottom: 5pt; vertical-align: baseline; }
.reply, .photos { table-layout: fixed; }
.reply img, .photos img { display: block; max-width: 100%; }
.reply p + p { margin-top: 8pt; }
.reply.of-2 .record { width: 140pt; }
.reply.of-3 .record { width: 96pt; font-size: 9pt; }
.screenshot { padding-left: 6pt; }
.screenshot img { max-height: 600pt; border: 0.5pt solid ${RULE}; }
.photos td { height: 308pt; padding: 0 6pt 6pt 0; font-size: 8.5pt; line-height: 1.25; }
.photos td + td { padding: 0 0 6pt 6pt; }
.photos img { max-height: 274pt; margin-bottom: 4pt; }
.photos .wordy img { max-height: 190pt; }

@media screen {
  body { padding: ${page.margin}pt; }
  .own-page { margin-top: 28pt; }
  .overleaf { display: none; }
}
</style>`,
  };
}
