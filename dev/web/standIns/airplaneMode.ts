import axios, { AxiosError } from 'axios';
import type { Network } from '../../../src/device';
import { isOn, watchSwitches } from '../switches';

/** Clients made from now on fail as they would with no signal, also in the middle of a call. */
export function groundCallsInAirplaneMode(): void {
  const send = axios.getAdapter('xhr');

  axios.defaults.adapter = async config => {
    const noSignal = new AxiosError(
      'Network Error',
      AxiosError.ERR_NETWORK,
      config,
    );
    if (isOn('airplane')) throw noSignal;

    const radio = new AbortController();
    const stopWatching = watchSwitches(() => isOn('airplane') && radio.abort());
    const signal = config.signal
      ? AbortSignal.any([radio.signal, config.signal as AbortSignal])
      : radio.signal;
    try {
      return await send({ ...config, signal });
    } catch (error) {
      throw radio.signal.aborted ? noSignal : error;
    } finally {
      stopWatching();
    }
  };
}

export function withAirplaneMode(network: Network): Network {
  return {
    ...network,
    watch(listener) {
      let connected = true;
      let told: boolean | undefined;
      function tell(): void {
        const online = connected && !isOn('airplane');
        if (online !== told) listener((told = online));
      }
      const stops = [
        watchSwitches(tell),
        network.watch(now => {
          connected = now;
          tell();
        }),
      ];
      return () => stops.forEach(stop => stop());
    },
  };
}
