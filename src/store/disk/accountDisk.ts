import type { Ticket } from '@sayslip/core';
import type { KeyValueStore } from '../../device';
import { inBatches } from '../../models/batches';
import type { OutboxItem } from '../../models/outbox';
import type { SavedAccount } from '../../models/savedAccount';
import {
  NO_LOCAL_WORK,
  type LocalWork,
  type TicketRecord,
} from '../../models/ticketRecord';
import type { TicketSummary } from '../../models/ticketSummary';
import { createWriteBuffer } from './writeBuffer';

const FORMAT = 1;
const FIRST_PAGE = 50;
const LATER_PAGE = 500;

export interface Counters {
  /** How far this phone has pulled. */
  cursor: number;
  /** The server's history that `cursor` counts in. */
  history: string | null;
  highestNumber: number;
  /** The server's clock less this phone's, in milliseconds. */
  clockOffset: number;
}

export class NewerFormatError extends Error {}

/** One account's data on the phone. Setters only stage; `flush` writes them all at once. */
export interface AccountDisk {
  atStart: { account: SavedAccount | null; outbox: OutboxItem[] };
  /** One reader a page, newest first. */
  summaryPages: (() => Promise<TicketSummary[]>)[];
  counters(): Counters;
  setCounters(changes: Partial<Counters>): void;
  setAccount(account: SavedAccount): void;
  hasTicket(id: string): boolean;
  readRecord(id: string): Promise<TicketRecord | null>;
  setTicket(ticket: Ticket, summary: TicketSummary): void;
  setLocalWork(id: string, local: LocalWork): void;
  removeTicket(id: string): void;
  setOutboxItem(id: string, item: OutboxItem | null): void;
  /** Photos that may need fetching or clearing away. */
  photosToSettle: ReadonlySet<string>;
  setPhotoToSettle(id: string, waiting: boolean): void;
  flush(): Promise<void>;
}

const isPresent = <Value>(value: Value | null): value is Value =>
  value !== null;

const idInKey = (key: string): string => key.slice(key.lastIndexOf('/') + 1);

export async function openAccountDisk(
  storage: KeyValueStore,
): Promise<AccountDisk> {
  const buffer = createWriteBuffer(storage);
  const readAll = async <Value>(keys: string[]): Promise<Value[]> =>
    (await buffer.read<Value>(keys)).filter(isPresent);

  const [format = FORMAT] = await readAll<number>(['format']);
  if (format > FORMAT) throw new NewerFormatError();
  buffer.stage('format', FORMAT);

  const allKeys = await storage.getAllKeys();
  const keysOf = (prefix: string): string[] =>
    allKeys.filter(key => key.startsWith(prefix));
  const [account = null] = await readAll<SavedAccount>(['account']);
  let [
    counters = { cursor: 0, history: null, highestNumber: 0, clockOffset: 0 },
  ] = await readAll<Counters>(['counters']);
  const outbox = await readAll<OutboxItem>(keysOf('outbox/'));
  const photosToSettle = new Set(await readAll<string>(keysOf('settle/')));

  const newestFirst = keysOf('summary/').sort().reverse();
  const summaryKeys = new Map(newestFirst.map(key => [idInKey(key), key]));
  const pages = [
    newestFirst.slice(0, FIRST_PAGE),
    ...inBatches(newestFirst.slice(FIRST_PAGE), LATER_PAGE),
  ];

  async function readSummaries(keys: string[]): Promise<TicketSummary[]> {
    const summaries = await buffer.read<TicketSummary>(keys);
    // A kill during a removal leaves an empty key, which must not pass for the ticket's own.
    keys.forEach((key, place) => {
      const id = idInKey(key);
      if (summaries[place]) summaryKeys.set(id, key);
      else if (summaryKeys.get(id) === key) summaryKeys.delete(id);
    });
    return summaries.filter(isPresent);
  }

  function removeSummary(id: string): void {
    const key = summaryKeys.get(id);
    if (key) buffer.stage(key, null);
    summaryKeys.delete(id);
  }

  return {
    atStart: { account, outbox },
    summaryPages: pages.map(keys => () => readSummaries(keys)),
    counters: () => counters,
    setCounters(changes) {
      counters = { ...counters, ...changes };
      buffer.stage('counters', counters);
    },
    setAccount: saved => buffer.stage('account', saved),
    hasTicket: id => summaryKeys.has(id),
    async readRecord(id) {
      const [ticket, local] = await buffer.read([
        `ticket/${id}`,
        `local/${id}`,
      ]);
      return ticket
        ? ({ ticket, local: local ?? NO_LOCAL_WORK } as TicketRecord)
        : null;
    },
    setTicket(ticket, summary) {
      // Two devices that reopen one ticket give its revision different creation times.
      removeSummary(ticket.id);
      const key = `summary/${ticket.createdAt}/${ticket.id}`;
      summaryKeys.set(ticket.id, key);
      buffer.stage(key, summary);
      buffer.stage(`ticket/${ticket.id}`, ticket);
    },
    setLocalWork: (id, local) =>
      buffer.stage(`local/${id}`, local === NO_LOCAL_WORK ? null : local),
    removeTicket(id) {
      removeSummary(id);
      buffer.stage(`ticket/${id}`, null);
      buffer.stage(`local/${id}`, null);
    },
    setOutboxItem: (id, item) => buffer.stage(`outbox/${id}`, item),
    photosToSettle,
    setPhotoToSettle(id, waiting) {
      photosToSettle[waiting ? 'add' : 'delete'](id);
      buffer.stage(`settle/${id}`, waiting ? id : null);
    },
    flush: buffer.flush,
  };
}
