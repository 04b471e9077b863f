export { lineSummaries } from './facts';
export { approvalRequest, customerMessage, invoiceNote } from './messages';
export { ticketPrintJob } from './pdf/printJob';
