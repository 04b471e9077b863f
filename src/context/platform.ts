import type { AppConfig } from '../config/appConfig';
import type { Devices, DeviceViews } from '../device';
import { requiredContext } from './requiredContext';

/** All that an entry point hands to the app. */
export interface Platform {
  devices: Devices;
  views: DeviceViews;
  config: AppConfig;
}

export const [PlatformContext, usePlatform] =
  requiredContext<Platform>('PlatformContext');
