import { expect } from '@playwright/test';

export const NOTE =
  'ok so she wants three outlets moved up six inches cause the new backsplash covers them kitchen only about two and a half hours told her 60 an hour';

/** The app as a user works it: by the names on its controls. `actions` counts what the user did. */
export function appOn(device) {
  const { page } = device;
  const byRole =
    role =>
    (name, within = page) =>
      within.getByRole(role, { name, exact: true });
  const act = work => {
    app.actions += 1;
    return work;
  };

  const app = {
    ...device,
    actions: 0,
    button: byRole('button'),
    field: byRole('textbox'),
    choice: byRole('radio'),
    heading: byRole('heading'),
    line: byRole('group'),
    // Screens under the top one stay in the page, hidden.
    text: text => page.getByText(text).filter({ visible: true }),
    part: testId => page.getByTestId(testId).filter({ visible: true }),
    cards: () => app.part('ticket-card'),

    tap: (name, within) => act(app.button(name, within).click()),
    choose: name => act(app.choice(name).click()),
    fill: (name, text, within) => act(app.field(name, within).fill(text)),
    answer: name => app.tap(name, page.getByRole('dialog')),

    async signIn(email, mailbox) {
      await app.fill('Email', email);
      await app.tap('Send code');
      await app.fill(
        'Sign-in code',
        await mailbox.nextCode(email.trim().toLowerCase()),
      );
      await app.synced();
    },
    async signOut() {
      await app.tap('Settings');
      await app.tap('Sign out');
      await app.answer('Sign out');
    },
    synced: () => expect(app.text('Everything is synced')).toBeVisible(),

    async toList() {
      await expect(async () => {
        if (await app.button('Back').isVisible())
          await app.button('Back').click({ timeout: 2000 });
        expect(await app.button('Settings').isVisible()).toBe(true);
      }).toPass({ intervals: [50] });
    },

    /** A reload, once the writes that were begun have ended. */
    async restart() {
      await page.waitForTimeout(500);
      await page.reload();
    },

    async setUpBusiness(name = 'Birch Electric') {
      await app.tap('Settings');
      await app.fill('Business name', name);
      await app.fill('Default labor rate', '60');
      await app.fill('Default tax %', '8');
      await app.toList();
    },

    async startNote(
      note = NOTE,
      { job = 'Alder St kitchen', customer = 'Dana R.' } = {},
    ) {
      await app.tap('New ticket');
      await app.fill('Customer phone', '555 0142');
      await app.fill('Site address', '18 Alder St');
      await app.fill('Customer name', customer);
      await app.fill('Job name', job);
      await app.fill('What changed?', note);
    },

    async askForFirstDraft() {
      await app.tap('Draft with AI');
      await app.answer('Allow and draft');
    },

    async addLine(kind, fields) {
      await app.tap(`Add ${kind.toLowerCase()}`);
      const line = app.line(new RegExp(`^${kind} line`)).last();
      for (const [name, text] of Object.entries(fields))
        await app.fill(name, text, line);
      await app.tap('Done');
    },

    /** Ends in the editor, with a subtotal of 164.97. */
    async writeTicket(details) {
      await app.startNote(NOTE, details);
      await app.tap('Write it myself');
      await app.fill('Scope', 'Move three outlets up six inches.');
      await app.addLine('Labor', {
        Description: 'Raise outlets',
        Hours: '2.5',
        Rate: '60',
      });
      await app.addLine('Material', {
        Description: 'Old-work box',
        Qty: '3',
        Unit: 'ea',
        'Unit price': '4.99',
      });
    },

    /** Draws one stroke through points given in pixels from the pad's center. */
    async draw(points) {
      const box = await page
        .getByRole('img', { name: 'Signature pad' })
        .boundingBox();
      for (const [index, [x, y]] of points.entries()) {
        await page.mouse.move(
          box.x + box.width / 2 + x,
          box.y + box.height / 2 + y,
        );
        if (index === 0) await page.mouse.down();
      }
      await act(page.mouse.up());
    },
    scribble: () =>
      app.draw(
        Array.from({ length: 24 }, (_, i) => [
          i * 8 - 96 + 14 * Math.cos(i),
          30 * Math.sin(i),
        ]),
      ),

    /** From the editor to Share. */
    async getSigned() {
      await app.tap('Get approval');
      await app.tap('Sign');
      await app.scribble();
      await app.tap('Accept');
      await expect(app.heading('Share')).toBeVisible();
    },

    async pick(buttonName, pictures) {
      const chooser = page.waitForEvent('filechooser');
      await app.tap(buttonName);
      await (
        await chooser
      ).setFiles(
        pictures.map(({ name, mimeType, buffer }) => ({
          name,
          mimeType,
          buffer,
        })),
      );
    },

    async sharePdf() {
      await app.tap('Share PDF');
      return device.takePdf();
    },
    async copyInvoiceNote() {
      await app.tap('Copy invoice note');
      await device.take('copy');
      return device.clipboard();
    },
  };
  return app;
}
