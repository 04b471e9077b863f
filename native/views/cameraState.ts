import type { PermissionStatus } from 'react-native-vision-camera';
import type { CameraState } from '../../src/device';

export type SessionState = Exclude<CameraState, 'denied'>;

export function cameraStateOf(
  permission: PermissionStatus,
  hasAsked: boolean,
  session: SessionState,
): CameraState {
  if (permission === 'authorized') return session;
  // After a first refusal Android still says "not determined".
  return permission === 'not-determined' && !hasAsked ? 'starting' : 'denied';
}
