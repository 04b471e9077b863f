export interface PrintJob {
  html: string;
  /** Plain ASCII, without an extension. */
  fileName: string;
  /** In points. The HTML's `@page` rule states the same, for renderers that read it. */
  page: { width: number; height: number; margin: number };
}

export interface PdfFile {
  uri: string;
  /** With its extension. */
  name: string;
}

export interface Printer {
  print(job: PrintJob): Promise<PdfFile>;
}

export interface Sharing {
  /** Opens the share sheet. Whether anything was sent can't be known. */
  sharePdf(file: PdfFile): Promise<void>;
  /** Opens the messages composer. False when this device can't send texts. */
  composeText(phone: string, body: string): Promise<boolean>;
  copy(text: string): void;
}

export interface SystemLinks {
  openUrl(url: string): Promise<void>;
  openAppSettings(): Promise<void>;
}
