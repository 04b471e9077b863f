import { useEffect, useRef, type ReactNode } from 'react';
import type { PdfPreviewProps } from '../../../src/device';
import './views.css';

// Fetched at once, to be here if the browser goes offline, but not ahead of the first screen.
const pdfPages = import('./pdfPages');

async function showPages(uri: string, tray: HTMLElement): Promise<void> {
  // A browser that shrinks a canvas by much more than half breaks up its text.
  const pixelsWide = 2 * (tray.clientWidth || innerWidth);
  for await (const page of (await pdfPages).drawPages(uri, pixelsWide)) {
    if (!tray.isConnected) return;
    tray.append(page);
  }
}

export function PdfPreview({ file, label }: PdfPreviewProps): ReactNode {
  const tray = useRef<HTMLDivElement>(null);
  useEffect(() => {
    void showPages(file.uri, tray.current!);
  }, [file.uri]);

  return (
    <div
      key={file.uri}
      ref={tray}
      className="pdf-pages"
      role="document"
      aria-label={label}
      tabIndex={0}
    />
  );
}
