import { fittedSize } from '../../native/imageFit';
import { createPhotoLibrary } from '../../native/photoLibrary';

const FIT = { maxWidth: 1600, maxHeight: 4000, format: 'jpeg' };
const pick = (launch, limit = 3) => createPhotoLibrary(launch).pick(limit, FIT);

test.each([
  [
    { assets: [{ uri: 'file:///a.jpg' }] },
    { status: 'picked', uris: ['file:///a.jpg'] },
  ],
  [{ didCancel: true }, { status: 'cancelled' }],
  [{ errorCode: 'permission' }, { status: 'denied' }],
])('%j is read as %j', async (response, result) => {
  expect(await pick(async () => response)).toEqual(result);
});

test('an error that the picker resolves with is thrown', async () => {
  await expect(
    pick(async () => ({
      errorCode: 'others',
      errorMessage: 'Unsupported file type',
    })),
  ).rejects.toThrow('Unsupported');
});

test('with no room left, the picker stays shut', async () => {
  const launch = jest.fn();
  expect(await pick(launch, 0)).toEqual({ status: 'cancelled' });
  expect(launch).not.toHaveBeenCalled();
});

test.each([
  [4000, 3000, 1600, 1200],
  [1000, 8000, 500, 4000],
  [300, 200, 300, 200],
  [16000, 2, 1600, 1],
])('%i by %i fits as %i by %i', (width, height, ...fitted) => {
  expect(Object.values(fittedSize({ width, height }, FIT))).toEqual(fitted);
});
