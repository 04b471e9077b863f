import Clipboard from '@react-native-clipboard/clipboard';
import type { Sharing, SystemLinks } from '../../../src/device';
import type { Handover } from '../controls';
import { isOn } from '../switches';

export function createSharing(outbox: Handover[]): Sharing {
  return {
    // A download is the nearest that a desktop has to the share sheet.
    async sharePdf(file) {
      outbox.push({ kind: 'pdf', ...file });
      const link = document.createElement('a');
      link.href = file.uri;
      link.download = file.name;
      link.click();
    },
    async composeText(phone, text) {
      if (isOn('cannotText')) return false;
      outbox.push({ kind: 'text', phone, text });
      return true;
    },
    copy(text) {
      Clipboard.setString(text);
      outbox.push({ kind: 'copy', text });
    },
  };
}

export function createLinks(outbox: Handover[]): SystemLinks {
  return {
    async openUrl(url) {
      outbox.push({ kind: 'link', url });
    },
    async openAppSettings() {
      outbox.push({ kind: 'settings' });
    },
  };
}
