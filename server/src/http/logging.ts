import {
  LogController,
  type FastifyReply,
  type FastifyRequest,
  type FastifyServerOptions,
} from 'fastify';

export interface LogOptions {
  level: string;
  stream?: { write(line: string): void };
}

/** Logs hold named fields only: a database error's other fields can quote a whole row. */
export function loggerOptions(log: LogOptions): FastifyServerOptions['logger'] {
  return {
    ...log,
    serializers: {
      req: ({ method, routeOptions }) => ({ method, url: routeOptions.url }),
      err: ({ name, code, message, stack = '' }) => ({
        type: name,
        code,
        message,
        stack,
      }),
    },
  };
}

export class OneLinePerRequest extends LogController {
  incomingRequest(): void {}

  requestCompleted(
    err: Error | null,
    req: FastifyRequest,
    res: FastifyReply,
  ): void {
    if (err) return super.requestCompleted(err, req, res);
    res.log.info({ req, res, responseTime: res.elapsedTime }, 'answered');
  }
}
