import {
  useEffect,
  useImperativeHandle,
  useState,
  useSyncExternalStore,
  type ReactNode,
} from 'react';
import { AppState, StyleSheet } from 'react-native';
import {
  Camera,
  CommonResolutions,
  useCameraDevice,
  useCameraPermission,
  usePhotoOutput,
} from 'react-native-vision-camera';
import type { CameraViewProps } from '../../src/device';
import { uriOf } from '../files';
import { cameraStateOf, type SessionState } from './cameraState';

function watchAppState(onChange: () => void) {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

const isOnScreen = () => AppState.currentState !== 'background';

export function CameraView({ ref, onState }: CameraViewProps): ReactNode {
  const { status, hasPermission, canRequestPermission, requestPermission } =
    useCameraPermission();
  const [hasAsked, setHasAsked] = useState(false);
  const [session, setSession] = useState<SessionState>('starting');
  const isActive = useSyncExternalStore(watchAppState, isOnScreen);
  const hasFlash = useCameraDevice('back')?.hasFlash;
  const output = usePhotoOutput({
    containerFormat: 'jpeg',
    targetResolution: CommonResolutions.FHD_4_3,
  });

  useEffect(() => {
    if (!canRequestPermission || hasAsked) return;
    const done = () => setHasAsked(true);
    requestPermission().then(done, done);
  }, [canRequestPermission, hasAsked, requestPermission]);

  const state = cameraStateOf(status, hasAsked, session);
  useEffect(() => {
    onState(state);
  }, [onState, state]);

  useImperativeHandle(
    ref,
    () => ({
      async capture() {
        const { filePath } = await output.capturePhotoToFile(
          { flashMode: hasFlash ? 'auto' : 'off' },
          {},
        );
        return uriOf(filePath);
      },
    }),
    [hasFlash, output],
  );

  if (!hasPermission) return null;
  return (
    <Camera
      style={StyleSheet.absoluteFill}
      // By position, so that a missing camera is an error and not an endless wait.
      device="back"
      outputs={[output]}
      isActive={isActive}
      enableNativeTapToFocusGesture
      enableNativeZoomGesture
      onStarted={() => setSession('ready')}
      onStopped={() =>
        setSession(last => (last === 'ready' ? 'starting' : last))
      }
      onError={() => setSession('unavailable')}
    />
  );
}
