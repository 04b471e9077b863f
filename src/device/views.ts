import type { ComponentType, Ref } from 'react';
import type { PdfFile } from './sharing';

export type CameraState = 'starting' | 'ready' | 'denied' | 'unavailable';

export interface CameraHandle {
  /** The address of a temporary file. */
  capture(): Promise<string>;
}

/** A viewfinder that fills its parent and asks for permission itself. The screen draws the controls. */
export interface CameraViewProps {
  ref: Ref<CameraHandle>;
  onState(state: CameraState): void;
}

/** A date and time dialog, open while `visible`. */
export interface DateTimePickerProps {
  visible: boolean;
  value: Date;
  onPick(value: Date): void;
  onCancel(): void;
}

/** Fills its parent. Shows `html`, the PDF's source, where the platform can't show a PDF. */
export interface PdfPreviewProps {
  file: PdfFile;
  html: string;
  label: string;
}

export interface DeviceViews {
  CameraView: ComponentType<CameraViewProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  PdfPreview: ComponentType<PdfPreviewProps>;
}
