import { drawPicture, test as base } from '../support';
import { appOn } from './driver';

export { drawPicture, expect, isBeside } from '../support';
export { appOn, NOTE } from './driver';

export const test = base.extend({
  /** Signed in as a new user, on the ticket list. */
  app: async ({ device, email, mailbox }, provide) => {
    const app = appOn(device);
    await app.signIn(email, mailbox);
    await provide(app);
  },
});

export const drawScreenshots = (page, count) =>
  Promise.all(
    ['teal', 'plum', 'gold', 'coral']
      .slice(0, count)
      .map(color =>
        drawPicture(page, { width: 1170, height: 2532, color, format: 'png' }),
      ),
  );
