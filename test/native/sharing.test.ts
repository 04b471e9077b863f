import { createSharing } from '../../native/sharing';

const BODY = 'T&M ticket #12: 100% approved by Smith & Sons';

function setUp(platform, { hasMessagesApp = true } = {}) {
  const opened =
    platform === 'ios'
      ? { success: false }
      : { success: true, message: 'com.example.messages' };
  const share = {
    open: jest.fn(async ({ failOnCancel = true }) => {
      if (failOnCancel) throw new Error('User did not share');
    }),
    shareSingle: jest.fn().mockResolvedValue(opened),
  };
  const linking = { canOpenURL: async () => hasMessagesApp };
  return { share, sharing: createSharing({ share, linking, platform }) };
}

test('closing the share sheet is not an error', async () => {
  const { share, sharing } = setUp('ios');
  await sharing.sharePdf({ uri: 'file:///cache/a.pdf', name: 'a.pdf' });
  expect(share.open.mock.calls[0][0]).toMatchObject({
    url: 'file:///cache/a.pdf',
    type: 'application/pdf',
  });
});

test.each([
  ['ios', ' 555-0142 ', '555-0142'],
  ['android', '', ''],
])(
  'the composer on %s gets the whole text and a recipient',
  async (platform, phone, recipient) => {
    const { share, sharing } = setUp(platform);
    expect(await sharing.composeText(phone, BODY)).toBe(true);
    expect(share.shareSingle).toHaveBeenCalledWith({
      social: 'sms',
      recipient,
      message: BODY,
    });
  },
);

test('an Android tablet with no messages app is not sent to the Play Store', async () => {
  const { share, sharing } = setUp('android', { hasMessagesApp: false });
  expect(await sharing.composeText('', BODY)).toBe(false);
  expect(share.shareSingle).not.toHaveBeenCalled();
});

test('on Android, opening no messages app counts as unable to text', async () => {
  const { share, sharing } = setUp('android');
  share.shareSingle
    .mockResolvedValueOnce({ success: true, message: null })
    .mockRejectedValueOnce(new Error('No Activity found to handle Intent'));
  expect(await sharing.composeText('', BODY)).toBe(false);
  expect(await sharing.composeText('', BODY)).toBe(false);
});

test("an iPad that can't text says so, and a failed send is an error", async () => {
  const { share, sharing } = setUp('ios');
  share.shareSingle
    .mockRejectedValueOnce(new Error('Sms services is not available.'))
    .mockRejectedValueOnce(new Error('Failed to send SMS.'));
  expect(await sharing.composeText('', BODY)).toBe(false);
  await expect(sharing.composeText('', BODY)).rejects.toThrow('Failed to send');
});
