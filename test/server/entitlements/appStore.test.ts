import { X509Certificate } from 'node:crypto';
import { APPLE_ROOT_CERTIFICATE } from '../../../server/adapters/appStore/rootCertificate';
import { after, before, DAY, HOUR } from '../../../server/src/time';
import { makeChain } from '../../support/stores/certificates';
import { PERIOD } from '../../support/stores/scriptedServer';
import { FREE, refusal, START, worldForTests } from './world';

const world = worldForTests();
const INVALID = refusal(400, 'receipt_invalid');
const UNREACHABLE = refusal(503, 'store_unreachable');

const encoded = (value: object) =>
  Buffer.from(JSON.stringify(value)).toString('base64url');

/** `spoil` makes a bad receipt from a purchase that is really live. */
async function expectRefused(spoil) {
  const user = await world.signIn();
  const purchase = world.apple.buy('t25', user.user.id);
  const reply = await world.send(user, 'apple', await spoil(purchase));
  expect(reply).toMatchObject(INVALID);
  expect(purchase.reads()).toBe(0);
  expect(await world.planOf(user)).toEqual(FREE);
}

describe('signatures', () => {
  test('the pinned root is Apple Root CA - G3', () => {
    const { fingerprint256 } = new X509Certificate(APPLE_ROOT_CERTIFICATE);
    expect(fingerprint256.replaceAll(':', '').toLowerCase()).toBe(
      '63343abfb89a6a03ebb57e9b3f5fa7be7c4f5c756f3017b3a8c488c3653e9179',
    );
  });

  test.each([
    ['another root of the same name', { root: undefined }],
    ["a signer without the store's mark", { leaf: { marker: null } }],
    ["an authority without the store's mark", { authority: { marker: null } }],
    ['an authority that is no CA', { authority: { ca: false } }],
    ['a signer naming another issuer', { leaf: { issuerName: 'CN=Other' } }],
    ['an authority naming another root', { authority: { issuerName: 'CN=X' } }],
    ['an expired signer', { leaf: { notAfter: before(START, HOUR) } }],
    ['a signer not yet valid', { leaf: { notBefore: after(START, HOUR) } }],
    ['an expired authority', { authority: { notAfter: before(START, HOUR) } }],
  ])('a chain with %s is refused', async (_name, flaw) => {
    const chain = await makeChain({ root: world.apple.chain.root, ...flaw });
    await expectRefused(purchase => chain.sign(purchase.transaction()));
  });

  test.each([
    ['the genuine chain', genuine => genuine],
    ['its own signer', (genuine, own) => [own[0], genuine[1], genuine[2]]],
    ['the genuine root', (genuine, own) => [own[0], own[1], genuine[2]]],
  ])("a stranger's key that shows %s is refused", async (_name, pick) => {
    const own = await makeChain();
    const x5c = pick(world.apple.chain.x5c, own.x5c);
    await expectRefused(purchase => own.sign(purchase.transaction(), { x5c }));
  });

  test.each([0, 2, 4])('a chain of %i is refused', async length => {
    const { x5c, sign } = world.apple.chain;
    const header = { x5c: [...x5c, ...x5c].slice(0, length) };
    await expectRefused(purchase => sign(purchase.transaction(), header));
  });

  test('an altered receipt is refused', () =>
    expectRefused(async purchase => {
      const [header, , signature] = (await purchase.receipt()).split('.');
      const productId = 'com.sayslip.drafts.t300';
      const payload = encoded({ ...purchase.transaction(), productId });
      return [header, payload, signature].join('.');
    }));

  test('an unsigned receipt is refused', () =>
    expectRefused(purchase => {
      const header = { alg: 'none', x5c: world.apple.chain.x5c };
      return `${encoded(header)}.${encoded(purchase.transaction())}.`;
    }));

  test.each(['', 'receipt', 'a.b.c', '\0'])('%j is refused', text =>
    expectRefused(() => text),
  );

  test('a receipt outlives the certificate that signed it', async () => {
    const chain = await makeChain({
      root: world.apple.chain.root,
      leaf: { notAfter: after(START, HOUR) },
    });
    const receipt = await chain.sign(world.apple.buy('t25').transaction());
    world.clock.advance(DAY);
    const reply = await world.send(await world.signIn(), 'apple', receipt);
    expect(reply.body.tier).toBe('t25');
  });
});

describe('receipts', () => {
  test.each([
    { bundleId: 'com.example.other' },
    { productId: 'com.sayslip.other' },
    { type: 'Consumable' },
    { environment: 'Xcode' },
    { environment: 'LocalTesting' },
  ])('one with %j is refused', changes =>
    expectRefused(purchase => purchase.receipt(changes)),
  );

  test("App Review's sandbox purchase is read, and re-read, in the sandbox", async () => {
    const user = await world.signIn();
    const purchase = world.apple.buy('t25', user.user.id, 'Sandbox');
    expect((await world.verify(user, purchase)).body.tier).toBe('t25');
    purchase.expire();
    expect(await world.recheck(user)).toEqual(FREE);
  });

  test.each(['unlist', 'freeze'])(
    'one newer than the status (%s) is to be sent again',
    async lag => {
      const { user, purchase } = await world.subscriber('apple', 't25');
      await purchase[lag]();
      world.clock.advance(HOUR);
      purchase.upgrade('t100');
      expect(await world.verify(user, purchase)).toMatchObject(UNREACHABLE);
      expect((await world.recheck(user)).tier).toBe('t25');
      purchase.catchUp();
      expect((await world.verify(user, purchase)).body.tier).toBe('t100');
    },
  );

  test('an expired one that the store no longer lists grants nothing', async () => {
    const purchase = world.apple.buy('t25');
    purchase.unlist();
    world.clock.advance(PERIOD);
    const reply = await world.verify(await world.signIn(), purchase);
    expect([reply.status, reply.body]).toEqual([200, FREE]);
  });

  test.each(['signedTransactionInfo', 'signedRenewalInfo'])(
    'a status whose %s does not verify grants nothing yet',
    async field => {
      const purchase = world.apple.buy('t25');
      const forged = await (await makeChain()).sign(purchase.transaction());
      await purchase.freeze({ [field]: forged });
      const user = await world.signIn();
      expect(await world.verify(user, purchase)).toMatchObject(UNREACHABLE);
      expect(await world.planOf(user)).toEqual(FREE);
    },
  );
});
