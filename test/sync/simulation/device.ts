import { newHardware, startPhone } from '../../support/phone';

/** A phone that can be killed at a coming write, and started again on what it had saved. */
export function createDevice({ server, email, network, chance }) {
  const hardware = newHardware();
  let run = null;

  const device = {
    hardware,
    phone: null,
    http: null,
    killAfterWrites(count) {
      run.writesLeft = count;
    },
    isDown: () => run.writesLeft < 0 || !device.phone.account(),
    stop() {
      if (!run) return;
      run.writesLeft = -1;
      device.phone.stop();
      network.disconnect(device.http);
    },
    async restart() {
      device.stop();
      const thisRun = (run = { writesLeft: Infinity });
      const { online } = hardware;
      // Starting waits for the first sync, which this network would hold for ever.
      hardware.online = false;
      hardware.session ??= await server.signIn(email);
      device.http = network.connect();
      device.phone = await startPhone(server.url, {
        hardware,
        http: device.http,
        beforeWrite() {
          if (--thisRun.writesLeft < 0) throw new Error('The app was killed');
        },
        devices: {
          randomBytes: chance.bytes,
          now: () => server.clock.now().getTime() + hardware.clockError,
        },
      });
      device.phone.setOnline(online);
    },
  };
  return device;
}
