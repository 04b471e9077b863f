import { setImmediate as phonesAtRest } from 'node:timers/promises';
import { imageIdsOf } from '@sayslip/core';
import { DAY, HOUR, MINUTE } from '../../server/src/time';
import { summarize } from '../../src/models/ticketSummary';
import { syncNow } from '../../src/store/sync/triggers';
import { bytesOfPhoto } from '../support/phone';
import { startTestServer } from '../support/server';
import { ACTION_ODDS, actionsOn } from './simulation/actions';
import { createChance } from './simulation/chance';
import { createDevice } from './simulation/device';
import { createLedger } from './simulation/ledger';
import { createNetwork } from './simulation/network';
import {
  byId,
  filesOn,
  holdTimers,
  ticketsOnPhone,
  ticketsOnServer,
  unsentOn,
} from './support/helpers';

const SEEDS = Number(process.env.SIMULATION_SEEDS ?? 25);
const JOBS = 3;
const STEPS_A_JOB = 40;
const NETWORK_ODDS = { move: 21, lose: 1, delay: 1, repeat: 1 };
const EVENT_ODDS = {
  act: 16,
  traffic: 10,
  sync: 6,
  stray: 2,
  signal: 2,
  kill: 2,
  wrongClock: 1,
  timePasses: 1,
};

let server;
beforeAll(async () => {
  server = await startTestServer();
  holdTimers();
});
afterAll(() => {
  jest.useRealTimers();
  return server.close();
});

const events = {
  act: ({ phone }, world) =>
    actionsOn(phone, world)[world.chance.weighted(ACTION_ODDS)](),
  async traffic(_, { network, chance }) {
    for (let moves = chance.below(16); moves > 0; moves -= 1) {
      await network.advance(NETWORK_ODDS);
      await phonesAtRest();
    }
  },
  sync({ phone }) {
    phone.dispatch(syncNow());
  },
  stray: (_, { network }) => network.deliverStray(),
  signal({ phone, http, hardware }, { network }) {
    network.disconnect(http);
    phone.setOnline(!hardware.online);
  },
  kill: (device, { chance }) => device.killAfterWrites(chance.below(6)),
  wrongClock({ hardware }, { chance }) {
    hardware.clockError =
      chance.pick([-1, 1]) * chance.pick([0, MINUTE, HOUR, 400 * DAY]);
  },
  // Long enough for every session token to need a refresh.
  timePasses: () => server.clock.advance(HOUR),
};

async function syncWithoutFaults({ devices, network }) {
  for (const device of devices) {
    do {
      if (device.isDown()) await device.restart();
      device.killAfterWrites(Infinity);
      device.phone.setOnline(true);
      device.phone.dispatch(syncNow());
      await phonesAtRest();
      while (!network.isIdle()) {
        await network.advance();
        await phonesAtRest();
      }
    } while (device.isDown());
  }
}

async function liveThroughFaults(world) {
  const { devices, network, chance } = world;
  for (let step = 0; step < STEPS_A_JOB; step += 1) {
    server.clock.advance(chance.pick([0, 1000]));
    await events[chance.weighted(EVENT_ODDS)](chance.pick(devices), world);
    await phonesAtRest();
    for (const device of devices) {
      if (device.isDown()) await device.restart();
      const ticketCalls = network
        .pathsInFlight(device.http)
        .filter(path => path.startsWith('/tickets'));
      expect(ticketCalls.length).toBeLessThan(2);
    }
  }
}

async function expectConverged({ devices, ledger, user }) {
  const tickets = await ticketsOnServer(user);
  const { profile } = (await user.call('GET', '/account')).body;
  const images = [...tickets.flatMap(imageIdsOf), profile.logoId].filter(
    Boolean,
  );
  ledger.expectHonoured(tickets);
  for (const device of devices) {
    device.hardware.online = false;
    await device.restart();
    const { phone } = device;
    expect(unsentOn(phone)).toEqual([]);
    expect(await ticketsOnPhone(phone)).toEqual(tickets);
    expect(byId(phone.state().tickets.summaries)).toEqual(
      tickets.map(summarize),
    );
    expect(phone.state().account.profile).toEqual(profile);
    const files = filesOn(phone);
    expect(images.filter(id => !files[id]?.equals(bytesOfPhoto(id)))).toEqual(
      [],
    );
  }
}

test.each(Array.from({ length: SEEDS }, (_, i) => i + 1))(
  'three devices converge and lose nothing, seed %i',
  async seed => {
    server.clock.set('2026-03-02T08:00:00Z');
    const user = await server.signIn();
    const chance = createChance(seed);
    const network = createNetwork(server.url, chance);
    const devices = [1, 2, 3].map(() =>
      createDevice({ server, email: user.user.email, network, chance }),
    );
    const world = { user, chance, network, devices, ledger: createLedger() };
    try {
      for (const device of devices) await device.restart();
      for (let job = 0; job < JOBS; job += 1) {
        // All three hold the job's draft before the faults begin, so that they contend for it.
        world.job = await actionsOn(devices[0].phone, world).create();
        await syncWithoutFaults(world);
        await liveThroughFaults(world);
      }

      await syncWithoutFaults(world);
      while (await network.deliverStray());
      await syncWithoutFaults(world);
      // Timers are held, so a logo that has just been named is fetched by one more sync.
      await syncWithoutFaults(world);
      await expectConverged(world);
    } finally {
      devices.forEach(device => device.stop());
    }
  },
);
