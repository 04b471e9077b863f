import type { Multipart, MultipartFile } from '@fastify/multipart';
import { idSchema, LIMITS } from '@sayslip/core';
import type { FastifyRequest } from 'fastify';
import { ApiError } from '../http/errors';
import { HEAD_BYTES, imageTypeOf } from './imageType';

interface Image {
  content_type: string;
  bytes: number;
}

export type Sink = (bytes: AsyncIterable<Buffer>) => Promise<void>;
export type ReceivedPhoto = Image & { id: string };

const invalid = (cause: string): ApiError =>
  new ApiError(400, 'invalid_request', cause);

/** A failure to read the request is the sender's; a failure to store it stays ours. */
async function* fromSender<Item>(
  source: AsyncIterable<Item>,
): AsyncIterable<Item> {
  try {
    yield* source;
  } catch (error) {
    throw invalid(`The form can't be read: ${(error as Error).message}`);
  }
}

async function receiveImage(
  { file }: MultipartFile,
  sink: Sink,
): Promise<Image> {
  let head = Buffer.alloc(0);
  async function* chunks(): AsyncIterable<Buffer> {
    for await (const chunk of fromSender<Buffer>(file)) {
      if (head.length < HEAD_BYTES) head = Buffer.concat([head, chunk]);
      yield chunk;
    }
  }
  // A bad file is read to its end too: phones don't hear a reply while they are still sending.
  await sink(chunks());
  if (file.truncated) {
    const limit = `${LIMITS.photoBytes / 2 ** 20} MB`;
    throw new ApiError(413, 'too_large', `A photo is at most ${limit}.`);
  }
  const type = imageTypeOf(head);
  if (type) return { content_type: type, bytes: file.bytesRead };
  throw new ApiError(415, 'not_an_image', 'A photo must be a JPEG or a PNG.');
}

/** Streams the form's `file` to `sink`. Its `id` may come before or after. */
export async function receivePhoto(
  request: FastifyRequest,
  sink: Sink,
): Promise<ReceivedPhoto> {
  let id: string | undefined;
  let image: Image | undefined;
  const parts = request.parts({
    limits: { fileSize: LIMITS.photoBytes, files: 1, parts: 8, fieldSize: 100 },
  });
  for await (const part of fromSender<Multipart>(parts)) {
    if (part.type === 'file') image = await receiveImage(part, sink);
    else if (part.fieldname === 'id') id = idSchema.safeParse(part.value).data;
  }
  if (!id) throw invalid('id: must be a UUID');
  if (!image) throw invalid('file: is missing');
  return { id, ...image };
}
