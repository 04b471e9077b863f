import { randomBytes } from 'node:crypto';

/** Starts as a JPEG does, which is all that the server looks at. */
export const jpegOfSize = size =>
  Buffer.concat([Buffer.from('ffd8ffe0', 'hex'), randomBytes(size - 4)]);

export function photoForm(id, bytes) {
  const form = new FormData();
  form.append('id', id);
  form.append('file', new Blob([bytes], { type: 'image/jpeg' }), 'photo.jpg');
  return form;
}
