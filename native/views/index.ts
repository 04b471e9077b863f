import type { DeviceViews } from '../../src/device';
import { CameraView } from './CameraView';
import { DateTimePicker } from './DateTimePicker';
import { PdfPreview } from './PdfPreview';

export const views: DeviceViews = { CameraView, DateTimePicker, PdfPreview };
