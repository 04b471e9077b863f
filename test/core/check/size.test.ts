import { bundle, SIZE_LIMIT_KB } from './bundle';

test('the check and the reader fit their size budget', () => {
  const { contents } = bundle('checkDraft, readQuantities');
  expect(contents.length).toBeLessThan(SIZE_LIMIT_KB * 1000);
});
