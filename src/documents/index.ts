export {
  chargedLines,
  lineSummary,
  totalRows,
  workTitle,
  type AmountRow,
} from './facts';
export { approvalRequest, customerMessage, invoiceNote } from './messages';
export { ticketPrintJob } from './pdf/printJob';
