export interface CallOptions {
  token?: string;
  /** Sent as JSON, unless it is FormData. A string is taken to be JSON already. */
  body?: unknown;
  headers?: Record<string, string>;
  signal?: AbortSignal;
}

export interface Reply {
  status: number;
  headers: Headers;
  /** Parsed when it is JSON, otherwise a Buffer. */
  body: any;
}

export type Call = (
  method: string,
  path: string,
  options?: CallOptions,
) => Promise<Reply>;

/** Calls the server at `url` over HTTP, by default with the `bearer` token. */
export function clientOf(url: string, bearer?: string): Call {
  return async (method, path, options = {}) => {
    const { token = bearer, body, headers, signal } = options;
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(url + path, {
      method,
      signal,
      body: isJson && typeof body !== 'string' ? JSON.stringify(body) : body,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...headers,
      },
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const gotJson = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: gotJson && bytes.length > 0 ? JSON.parse(bytes.toString()) : bytes,
    };
  };
}
