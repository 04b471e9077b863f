import * as files from '@dr.pogodin/react-native-fs';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import NetInfo from '@react-native-community/netinfo';
import { Linking, Platform } from 'react-native';
import 'react-native-get-random-values';
import { generatePDF } from 'react-native-html-to-pdf';
import { launchImageLibrary } from 'react-native-image-picker';
import * as Keychain from 'react-native-keychain';
import { getCountry, getCurrencies } from 'react-native-localize';
import { Images } from 'react-native-nitro-image';
import Share from 'react-native-share';
import type { Devices } from '../src/device';
import { createBilling } from './billing';
import { createRedraw } from './imageRedraw';
import { createNetwork } from './network';
import { createPhotoFolderOpener } from './photoFolder';
import { createPhotoLibrary } from './photoLibrary';
import { createPrinter } from './printer';
import { createSessionStore } from './sessions';
import { createSharing } from './sharing';
import NativeBilling from './specs/NativeSayslipBilling';
import { createStorageOpener } from './storage';

// Put there by react-native-get-random-values.
declare const crypto: { getRandomValues(bytes: Uint8Array): Uint8Array };

/** Hands each adapter its real library. */
export function createDevices(): Devices {
  const platform = Platform.OS;
  const openStorage = createStorageOpener(createAsyncStorage);

  return {
    openStorage,
    openPhotoFolder: createPhotoFolderOpener(
      files,
      createRedraw({ images: Images, files, platform }),
    ),
    sessions: createSessionStore(Keychain, openStorage('install')),
    network: createNetwork(NetInfo),
    library: createPhotoLibrary(launchImageLibrary),
    printer: createPrinter(generatePDF, files),
    sharing: createSharing({
      share: Share,
      linking: Linking,
      clipboard: Clipboard,
      platform,
    }),
    links: {
      openUrl: url => Linking.openURL(url),
      openAppSettings: () => Linking.openSettings(),
    },
    billing: createBilling(
      NativeBilling,
      platform === 'ios' ? 'apple' : 'google',
    ),
    region: { country: getCountry(), currency: getCurrencies()[0] ?? 'USD' },
    randomBytes: count => crypto.getRandomValues(new Uint8Array(count)),
    now: Date.now,
  };
}
