import { isAxiosError } from 'axios';
import type { Api } from '../../services/api';

/**
 * Tells a failure of one item, which must not hold up the rest, from an outage,
 * in which each of the rest would only wait for its own timeout.
 */
export async function throwIfOutage(api: Api, error: unknown): Promise<void> {
  const status = isAxiosError(error) && error.response?.status;
  if (!status || status >= 500) await api.call({ url: '/health' });
}
