import type Clipboard from '@react-native-clipboard/clipboard';
import type { Linking, PlatformOSType } from 'react-native';
import type { default as Share, Social } from 'react-native-share';
import type { Sharing } from '../src/device';

interface Libraries {
  share: Pick<typeof Share, 'open' | 'shareSingle'>;
  linking: Pick<typeof Linking, 'canOpenURL'>;
  clipboard: Pick<typeof Clipboard, 'setString'>;
  platform: PlatformOSType;
}

// On iOS the library gives this and a failed send the same code.
const CANNOT_TEXT = /not available/;

export function createSharing({
  share,
  linking,
  clipboard,
  platform,
}: Libraries): Sharing {
  const isAndroid = platform === 'android';

  return {
    async sharePdf(file) {
      await share.open({
        url: file.uri,
        type: 'application/pdf',
        failOnCancel: false,
      });
    },

    // Not an sms: link, because some composers cut its text at the "&" of "T&M".
    async composeText(phone, body) {
      // With no messages app, the library would open the Play Store and report success.
      if (isAndroid && !(await linking.canOpenURL('sms:'))) return false;
      try {
        const { message: openedApp } = await share.shareSingle({
          social: 'sms' as Social.Sms,
          recipient: phone.trim(),
          message: body,
        });
        return !isAndroid || Boolean(openedApp);
      } catch (error) {
        // Android rejects only when it could open nothing.
        if (isAndroid || CANNOT_TEXT.test(String(error))) return false;
        throw error;
      }
    },

    copy: text => clipboard.setString(text),
  };
}
