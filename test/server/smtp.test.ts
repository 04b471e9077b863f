import { emailSchema } from '@sayslip/core';
import { createSmtpMailer, requiresTls } from '../../server/adapters/smtp';
import { startScriptedSmtp } from '../support/scriptedSmtp';

const MAIL = {
  to: 'pat@example.com',
  subject: 'Your code',
  text: 'It is 123456',
};
let smtp;

afterEach(() => smtp.close());

const sendTo = (url, mail = MAIL) =>
  createSmtpMailer({ url, from: 'Sayslip <codes@example.com>' }).send(mail);

test('delivers a mail, with the login in the address', async () => {
  smtp = await startScriptedSmtp({
    authOptional: false,
    onAuth: ({ username, password }, _session, done) =>
      done(null, { user: `${username} ${password}` }),
  });
  await sendTo(`smtp://me%40example.com:p%2Fss@127.0.0.1:${smtp.port}`);
  expect(smtp.received).toMatchObject([
    { to: [MAIL.to], user: 'me@example.com p/ss' },
  ]);
  expect(smtp.received[0].raw.split('\r\n')).toEqual(
    expect.arrayContaining([
      'From: Sayslip <codes@example.com>',
      'Subject: Your code',
      MAIL.text,
    ]),
  );
});

test.each([
  'smith&sons@example.com',
  "a#$&'*+/=^_`{|}~-.z@example.com",
  'dana@bücher.example',
  'dana@例え.example',
])('%s is exactly one recipient', async address => {
  smtp = await startScriptedSmtp();
  await sendTo(smtp.url, { ...MAIL, to: emailSchema.parse(address) });
  expect(smtp.received).toMatchObject([{ to: [address] }]);
});

test("a refusal rejects with its status, and without the server's words", async () => {
  smtp = await startScriptedSmtp({
    onRcptTo: ({ address }, _session, done) =>
      done(new Error(`No mailbox ${address}`)),
  });
  await expect(sendTo(smtp.url)).rejects.toThrow(
    /^SMTP failed: EENVELOPE 550$/,
  );
});

test('nothing is sent to a server that lacks TLS, where TLS is required', async () => {
  smtp = await startScriptedSmtp();
  await expect(sendTo(`${smtp.url}?requireTLS=true`)).rejects.toThrow('ETLS');
  expect(smtp.received).toEqual([]);
  expect(requiresTls('smtp://mail.example.com')).toBe(true);
  expect(requiresTls('smtp://mail.example.com?requireTLS=false')).toBe(false);
});
