import axios, { isAxiosError, type AxiosInstance } from 'axios';

export function createHttp(baseURL: string): AxiosInstance {
  // Android waits for ever without a timeout.
  return axios.create({ baseURL, timeout: 20_000 });
}

export interface Refusal<Body = unknown> {
  status: number;
  code: string;
  message: string;
  body: Body;
  retryAfterSeconds: number | null;
}

/** Our server's own error reply. Null for anything else, such as a proxy's page or no reply at all. */
export function refusalOf<Body = unknown>(
  error: unknown,
): Refusal<Body> | null {
  const response = isAxiosError(error) ? error.response : undefined;
  if (typeof response?.data?.code !== 'string') return null;
  return {
    status: response.status,
    code: response.data.code,
    message: String(response.data.message),
    body: response.data,
    retryAfterSeconds: Number(response.headers['retry-after']) || null,
  };
}

/** True when sending the same thing again can't help. */
export function isFinal({ status }: Refusal): boolean {
  return status < 500 && ![401, 408, 429].includes(status);
}

export function isUnreachable(error: unknown): boolean {
  return (
    isAxiosError(error) && !error.response && error.code !== 'ECONNABORTED'
  );
}
