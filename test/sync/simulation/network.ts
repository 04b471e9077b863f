import { AxiosError, getAdapter } from 'axios';
import { createHttp } from '../../../src/services/http';

const overHttp = getAdapter('http');

/** Holds every request and reply until `advance` moves, loses or repeats one. */
export function createNetwork(url, chance) {
  const calls = new Set();
  /** Requests that nobody waits for any more, and that can still reach the server. */
  const strays = [];

  function cut(call) {
    calls.delete(call);
    call.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK));
  }

  async function move(call) {
    if (call.reply) {
      calls.delete(call);
      call.resolve(call.reply);
    } else {
      call.reply = overHttp(call.config);
      await call.reply.catch(() => {});
    }
  }

  const fates = {
    move,
    lose: cut,
    delay(call) {
      strays.push(call.config);
      cut(call);
    },
    repeat(call) {
      strays.push(call.config);
      return move(call);
    },
  };
  const callsOf = http => [...calls].filter(call => call.http === http);

  return {
    connect() {
      const http = createHttp(url);
      http.defaults.adapter = config =>
        new Promise((resolve, reject) =>
          calls.add({ http, config, resolve, reject }),
        );
      return http;
    },
    disconnect: http => callsOf(http).forEach(fates.delay),
    pathsInFlight: http => callsOf(http).map(call => call.config.url),
    isIdle: () => calls.size === 0,
    async advance(odds = { move: 1 }) {
      if (calls.size > 0)
        await fates[chance.weighted(odds)](chance.pick([...calls]));
    },
    async deliverStray() {
      const [config] = strays.splice(chance.below(strays.length), 1);
      if (config) await overHttp(config).catch(() => {});
      return strays.length > 0;
    },
  };
}
