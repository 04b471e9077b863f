import { join } from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import { appOn, drawScreenshots, expect, NOTE, test } from './app';

const SHORT = {
  business: 'Birch Electric',
  job: 'Alder St kitchen',
  customer: 'Dana R.',
};
const LONG = {
  business: 'Birch & Daughters Electrical Contracting of Greater Portland',
  job: 'Harbor Lofts east building fourth floor corridor rewire',
  customer: 'Maximiliana Featherstonehaugh-Wolfeschlegelsteinhausen',
};

const SETUPS = {
  'small-phone': [{ viewport: { width: 320, height: 568 } }, LONG],
  phone: [{ viewport: { width: 390, height: 844 } }, SHORT],
  'phone-dark': [
    { viewport: { width: 390, height: 844 }, colorScheme: 'dark' },
    LONG,
  ],
  'phone-sideways': [{ viewport: { width: 844, height: 390 } }, SHORT],
  tablet: [{ viewport: { width: 1180, height: 820 } }, LONG],
};

/** Controls and text that stick out of the window, other than in a strip that scrolls sideways. */
function findClipped() {
  const inStrip = element =>
    element &&
    (getComputedStyle(element).overflowX === 'auto' ||
      inStrip(element.parentElement));
  return [...document.querySelectorAll('button, input, textarea, [dir=auto]')]
    .filter(
      element =>
        element.getBoundingClientRect().right > innerWidth + 1 &&
        !inStrip(element.parentElement),
    )
    .map(element => element.textContent || element.ariaLabel);
}

for (const [setup, [options, names]] of Object.entries(SETUPS)) {
  test.describe(setup, () => {
    test.use(options);

    // With SCREENSHOTS set to a folder, it also keeps a picture of each screen.
    test('every screen fits, and axe finds nothing serious', async ({
      device,
      page,
      email,
      mailbox,
      model,
    }) => {
      test.slow();
      const app = appOn(device);
      let count = 0;
      async function look(screen, ready) {
        await ready.scrollIntoViewIfNeeded();
        const { violations } = await new AxeBuilder({ page })
          .setLegacyMode()
          .analyze();
        const serious = violations.filter(
          ({ impact }) => impact === 'serious' || impact === 'critical',
        );
        expect
          .soft(
            serious.map(
              ({ id, nodes }) =>
                `${id}: ${nodes[0].html} ${nodes[0].failureSummary}`,
            ),
            screen,
          )
          .toEqual([]);
        expect.soft(await page.evaluate(findClipped), screen).toEqual([]);
        const file = `${setup}-${String(++count).padStart(2, '0')}-${screen}.png`;
        if (process.env.SCREENSHOTS)
          await page.screenshot({ path: join(process.env.SCREENSHOTS, file) });
      }

      await look('sign-in', app.field('Email'));
      await app.fill('Email', email);
      await app.tap('Send code');
      await app.fill('Sign-in code', '407');
      await look('code', app.field('Sign-in code'));
      await app.fill('Sign-in code', await mailbox.nextCode(email));
      await look('empty-list', app.heading('No tickets yet'));
      await app.setUpBusiness(names.business);

      await app.startNote(NOTE, names);
      await look('note', app.button('Draft with AI'));
      await model.setMode('dropNumber');
      await app.tap('Draft with AI');
      await look('consent', app.button('Not now'));
      await app.answer('Allow and draft');
      await look('review-warning', app.button('Accept anyway'));
      await app.tap('Edit');
      await look('review-editing', app.field('Scope'));
      const topOf = async name => (await app.button(name).boundingBox()).y;
      expect(await topOf('Done'), 'one row above the keyboard').toBe(
        await topOf('Discard'),
      );
      await app.tap('Discard');
      await app.answer('Discard draft');
      await app.tap('2 of 3 drafts left');
      await look('plans', app.button(/^Subscribe/));
      await app.tap('Back');
      await model.setMode('faithful');
      await app.tap('Draft with AI');
      await look('review', app.button('Accept'));

      await app.tap('Accept');
      await look('editor', app.button('Get approval'));
      await app.tap('Add two and a half hours');
      await app.tap(/^Add three outlets/);
      await app.fill('Unit price', '4.999');
      await look('editor-keypad', app.text('Use at most 2 decimals.'));
      await app.fill('Unit price', '4.99');
      await app.tap('Done');
      await app.tap('Camera');
      await app.tap('Take photo');
      await look('camera', app.text('1 of 20'));
      await app.tap('Done');
      await look('editor-photos', app.field('Caption'));
      await look('editor-wording', app.field('Scope'));

      await app.tap('Get approval');
      await look('approval', app.button('Sign'));
      await app.choose('Verbal');
      await look('verbal', app.field('Note'));
      await app.choose('Written reply');
      await app.pick('Add screenshot', await drawScreenshots(page, 3));
      await look('written-reply', app.button('Remove Screenshot 3'));
      await app.choose('Signature');
      await app.tap('Sign');
      await app.scribble();
      await look('sign', app.button('Accept'));
      await app.tap('Accept');
      await look(
        'share',
        page.getByLabel('PDF preview').locator('canvas, img').first(),
      );
      await app.tap('Back');
      await look('detail', app.button('Reopen'));
      await look('detail-history', app.heading('History'));
      await app.tap('Reopen');
      await app.answer('Void and reopen');
      await expect(app.button('Get approval')).toBeVisible();
      await app.toList();
      await expect(app.button('1 of 3 drafts left')).toBeInViewport();
      await look('list', app.text('Everything is synced'));
      await app.tap('Settings');
      await look('settings', app.field('Business name'));
      await look('settings-account', app.button('Delete account'));
      await app.toList();
      await app.setSwitch('airplane', true);
      await app.tap('New ticket');
      await look('note-offline', app.text('AI needs a connection'));
    });
  });
}
