import type { UploadPart } from '../device';
import type { Api } from './api';

const TRANSFER_TIMEOUT_MS = 120_000;

export async function uploadPhoto(
  api: Api,
  id: string,
  file: UploadPart,
): Promise<void> {
  const data = new FormData();
  data.append('id', id);
  data.append('file', file as Blob);
  await api.call({
    method: 'POST',
    url: '/photos',
    data,
    timeout: TRANSFER_TIMEOUT_MS,
  });
}

export function downloadPhoto(api: Api, id: string): Promise<ArrayBuffer> {
  return api.call({
    url: `/photos/${id}`,
    responseType: 'arraybuffer',
    timeout: TRANSFER_TIMEOUT_MS,
  });
}
