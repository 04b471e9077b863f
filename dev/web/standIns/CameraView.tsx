import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  type ReactNode,
} from 'react';
import type { CameraViewProps } from '../../../src/device';
import { useSwitch } from '../useSwitch';
import { drawTestScene, SCENE } from './testScene';
import './views.css';

export function CameraView({ ref, onState }: CameraViewProps): ReactNode {
  const viewfinder = useRef<HTMLCanvasElement>(null);
  const denied = useSwitch('cameraDenied');
  const report = useEffectEvent(onState);

  useEffect(() => {
    if (viewfinder.current) drawTestScene(viewfinder.current, 'Test scene');
    report(denied ? 'denied' : 'ready');
  }, [denied]);

  useImperativeHandle(ref, () => ({
    async capture() {
      const canvas = viewfinder.current;
      if (!canvas) throw new Error('The camera is off.');
      drawTestScene(canvas, `Test scene ${new Date().toLocaleTimeString()}`);
      return canvas.toDataURL('image/jpeg');
    },
  }));

  return (
    !denied && <canvas ref={viewfinder} className="viewfinder" {...SCENE} />
  );
}
