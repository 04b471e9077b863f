import type { FastifyBaseLogger } from 'fastify';
import type { Database } from '../db/tables';
import type { Stores } from './store';

export interface Context {
  db: Database;
  stores: Stores;
  now(): Date;
  log: Pick<FastifyBaseLogger, 'warn' | 'error'>;
}
