export { ticketRoutes } from './routes';
export type { TicketTables } from './tables';
