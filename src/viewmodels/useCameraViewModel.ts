import { useNavigation } from '@react-navigation/native';
import { useRef, useState, type RefObject } from 'react';
import { usePlatform } from '../context/platform';
import type { CameraHandle, CameraState } from '../device';
import { useAppDispatch } from '../store/hooks';
import type { ImportProblem } from '../store/images';
import { addCameraPhoto, addLibraryPhotos } from '../store/tickets/photos';
import { useTask } from './shared/useTask';

interface CameraViewModel {
  camera: RefObject<CameraHandle | null>;
  state: CameraState;
  setState(state: CameraState): void;
  busy: boolean;
  problem: ImportProblem | null | undefined;
  takePhoto(): void;
  pickFromLibrary(): void;
  openSettings(): void;
  finish(): void;
}

export function useCameraViewModel(ticketId: string): CameraViewModel {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const camera = useRef<CameraHandle>(null);
  const [state, setState] = useState<CameraState>('starting');
  const { busy, result, run } = useTask<ImportProblem | null>();
  return {
    camera,
    state,
    setState,
    busy,
    problem: result,
    takePhoto: () =>
      run(async () => {
        const uri = await camera.current?.capture().catch(() => null);
        return uri ? dispatch(addCameraPhoto(ticketId, uri)) : 'failed';
      }),
    pickFromLibrary: () =>
      run(async () => {
        const problem = await dispatch(addLibraryPhotos(ticketId));
        if (!problem && navigation.isFocused()) navigation.goBack();
        return problem;
      }),
    openSettings: usePlatform().devices.links.openAppSettings,
    finish: navigation.goBack,
  };
}
