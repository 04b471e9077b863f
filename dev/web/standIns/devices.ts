import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { launchImageLibrary } from 'react-native-image-picker';
import { getCountry, getCurrencies } from 'react-native-localize';
import { createNetwork } from '../../../native/network';
import { createPhotoLibrary } from '../../../native/photoLibrary';
import { createStorageOpener } from '../../../native/storage';
import type { Devices } from '../../../src/device';
import type { DevControls, Handover } from '../controls';
import { isOn } from '../switches';
import { groundCallsInAirplaneMode, withAirplaneMode } from './airplaneMode';
import { createStandInBilling } from './billing';
import { withDiskLimit } from './disk';
import { openPhotoFolder } from './photoFolder';
import { createPrinter } from './printer';
import { createSessionStore } from './sessions';
import { createLinks, createSharing } from './sharing';

/** The real adapters that run in a browser, and stand-ins for the rest. */
export function createBrowserDevices(): {
  devices: Devices;
  controls: DevControls;
} {
  // Made first, because a store goes on working while the phone is offline.
  const storeItself = createStandInBilling().controls;
  groundCallsInAirplaneMode();
  const { billing, controls: storeOnPhone } = createStandInBilling();

  const openStorage = createStorageOpener(createAsyncStorage);
  const library = createPhotoLibrary(launchImageLibrary);
  const sessions = createSessionStore();
  const outbox: Handover[] = [];

  return {
    devices: {
      openStorage: accountId => withDiskLimit(openStorage(accountId)),
      openPhotoFolder,
      sessions,
      network: withAirplaneMode(createNetwork(NetInfo)),
      library: {
        pick: async (limit, fit) =>
          isOn('libraryDenied')
            ? { status: 'denied' }
            : library.pick(limit, fit),
      },
      printer: createPrinter(),
      sharing: createSharing(outbox),
      links: createLinks(outbox),
      billing,
      region: { country: getCountry(), currency: getCurrencies()[0] ?? 'USD' },
      randomBytes: count => crypto.getRandomValues(new Uint8Array(count)),
      now: () => Date.now(),
    },
    controls: {
      outbox,
      store: { ...storeItself, approvePending: storeOnPhone.approvePending },
      accountId: async () => (await sessions.load())?.user.id,
    },
  };
}
