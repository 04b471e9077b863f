import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { WebView } from 'react-native-webview';
import type { PdfPreviewProps } from '../../src/device';

// An address outside this list would be handed to the browser, so all are let through to be refused here.
const EVERY_ORIGIN = ['*'];
const isLocal = ({ url }: { url: string }) => /^(file|about):/.test(url);

export function PdfPreview({ file, html, label }: PdfPreviewProps): ReactNode {
  return (
    <WebView
      accessibilityLabel={label}
      // Android's web view can't show a PDF.
      source={Platform.OS === 'ios' ? { uri: file.uri } : { html }}
      javaScriptEnabled={false}
      originWhitelist={EVERY_ORIGIN}
      onShouldStartLoadWithRequest={isLocal}
    />
  );
}
