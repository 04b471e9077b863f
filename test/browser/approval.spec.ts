import { drawScreenshots, expect, test } from './app';

test('the business is named before the first approval, and the customer sees no note', async ({
  app,
}) => {
  await app.writeTicket();
  await app.tap('Get approval');
  await expect(app.text('Move three outlets up six inches.')).toBeVisible();
  await expect(
    app.text('I approve the extra work described above.'),
  ).toBeVisible();
  await expect(app.text('she wants')).toBeHidden();

  await app.tap('Sign');
  await expect(app.text('Needed before approval.')).toBeVisible();
  await app.fill('Business name', 'Birch Electric');
  await app.tap('Sign');
  await expect(app.heading('Sign for $164.97')).toBeVisible();
  await expect(app.field('Signer name')).toHaveValue('Dana R.');
});

test.describe('with a ticket ready', () => {
  test.beforeEach(async ({ app }) => {
    await app.setUpBusiness();
    await app.writeTicket();
    await app.tap('Get approval');
  });

  test('acceptance 4: a signature is required', async ({ app }) => {
    await app.tap('Sign');
    await app.tap('Accept');
    await expect(app.text('Sign in the box first.')).toBeVisible();
    await app.toList();
    await expect(app.cards()).toContainText(['Draft']);
  });

  test('one tap on the pad is no signature', async ({ app }) => {
    await app.tap('Sign');
    await app.scribble();
    await app.tap('Clear');
    await app.draw([[0, 0]]);
    await app.tap('Accept');
    await expect(app.text('Sign in the box first.')).toBeVisible();
  });

  test('going back asks before a signature is thrown away', async ({ app }) => {
    await app.tap('Sign');
    await app.scribble();
    await app.tap('Back');
    await app.answer('Keep signing');
    await app.tap('Back');
    await app.answer('Leave');
    await expect(app.heading('Approval')).toBeVisible();
  });

  test('half a signature, a rotation and the other half make one undistorted signature', async ({
    app,
    page,
  }) => {
    const square = left => [
      [left, -40],
      [left + 80, -40],
      [left + 80, 40],
      [left, 40],
      [left, -40],
    ];
    await app.tap('Sign');
    await app.draw(square(-40));
    await page.setViewportSize({ width: 844, height: 390 });
    const ink = page.getByRole('img', { name: 'Signature pad' }).locator('svg');
    await expect
      .poll(() =>
        ink.evaluate(
          svg => svg.viewBox.baseVal.width > svg.viewBox.baseVal.height,
        ),
      )
      .toBe(true);
    await app.draw(square(40));
    await app.tap('Accept');

    const [{ left, right, top, bottom }] = (await app.sharePdf()).signatures;
    expect((right - left) / (bottom - top)).toBeCloseTo(2, 1);
  });

  test('a full disk keeps the signature on the pad until it can be saved', async ({
    app,
  }) => {
    await app.tap('Sign');
    await app.scribble();
    await app.setSwitch('diskFull', true);
    await app.tap('Accept');
    await expect(app.text('The approval was not saved')).toBeVisible();

    await app.setSwitch('diskFull', false);
    await app.tap('Accept');
    expect((await app.sharePdf()).signatures).toHaveLength(1);
  });

  test('a verbal approval takes a time, but not one in the future', async ({
    app,
    page,
  }) => {
    async function pickTime(time) {
      await app.tap(/^When:/);
      await page.getByLabel('Date and time').fill(time);
      await app.tap('Confirm');
    }
    await app.choose('Verbal');
    await app.fill('Note', 'By phone');
    await pickTime('2099-01-01T10:00');
    await app.tap('Save approval');
    await expect(app.text('The time can’t be in the future.')).toBeVisible();

    await pickTime('2025-03-14T09:42');
    await app.tap('Save approval');
    const { text } = await app.sharePdf();
    expect(text).toContain('Approved verbally by Dana R., 14 Mar 2025 9:42');
    expect(text).toContain('By phone');
  });

  test('acceptance 5: a fourth screenshot is refused', async ({
    app,
    page,
  }) => {
    await app.choose('Written reply');
    await app.tap('Save approval');
    await expect(app.text('Add a screenshot of the reply.')).toBeVisible();

    await app.pick('Add screenshot', await drawScreenshots(page, 3));
    await expect(app.button(/^Remove Screenshot/)).toHaveCount(3);
    await app.tap('Add screenshot');
    await expect(app.text('Up to 3 screenshots')).toBeVisible();
    await expect(app.button(/^Remove Screenshot/)).toHaveCount(3);
  });

  test('a customer who is away is texted the price, and the form waits for their reply', async ({
    app,
  }) => {
    await app.choose('Written reply');
    await app.tap('Text the summary');
    const { phone, text } = await app.take('text');
    expect(phone).toBe('555 0142');
    expect(text).toContain('$178.17');
    expect(text).not.toContain('she wants');

    await app.restart();
    await app.cards().click();
    await app.tap('Get approval');
    await expect(app.choice('Written reply')).toBeChecked();
  });

  test('a reply is not saved against a new total without a question', async ({
    app,
    page,
  }) => {
    await app.choose('Written reply');
    await app.tap('Text the summary');
    await app.pick('Add screenshot', await drawScreenshots(page, 1));
    await expect(app.button('Remove Screenshot 1')).toBeVisible();
    await app.tap('Back');
    await app.fill('Rate', '100');
    await app.tap('Done');
    await app.tap('Get approval');
    await app.tap('Save approval');
    await expect(page.getByRole('dialog')).toContainText(
      'You texted a total of $178.17, but it is now $286.17',
    );
  });

  test('a double tap on Get approval does not save one', async ({
    app,
    page,
  }) => {
    await app.choose('Verbal');
    await app.tap('Back');
    const { x, y } = await app.button('Get approval').boundingBox();
    // With the page's clock stopped, the two taps are always close together.
    await page.clock.install();
    await page.clock.pauseAt(Date.now() + 60_000);
    await page.mouse.click(x + 40, y + 20);
    await expect(app.button('Save approval')).toBeVisible();
    await page.mouse.click(x + 40, y + 20);
    await page.clock.resume();
    await app.toList();
    await expect(app.cards()).toContainText(['Draft']);
  });

  test('without library access, the screenshot picker says why it needs it', async ({
    app,
  }) => {
    await app.setSwitch('libraryDenied', true);
    await app.choose('Written reply');
    await app.tap('Add screenshot');
    await expect(
      app.text('to attach a screenshot of the customer’s reply'),
    ).toBeVisible();
  });
});
