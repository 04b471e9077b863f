import { createSelector } from '@reduxjs/toolkit';
import type { OutboxItem } from '../../models/outbox';
import { downloadPhoto, uploadPhoto } from '../../services/photos';
import { saveOrThrow } from '../saving';
import type { RootState, Thunk } from '../types';
import { throwIfOutage } from './outage';
import { enqueue, markSent, sendQueued } from './outbox';
import { photoArrived } from './slice';

const selectImagesInUse = createSelector(
  [
    (state: RootState) => state.tickets.summaries,
    (state: RootState) => state.account.profile.logoId,
  ],
  (summaries, logoId) =>
    new Set([logoId, ...summaries.flatMap(summary => summary.imageIds)]),
);

const upload =
  (item: OutboxItem): Thunk<Promise<void>> =>
  async (dispatch, _getState, { api, photos }) => {
    await uploadPhoto(api, item.id, await photos.uploadPart(item.id));
    dispatch(markSent(item));
  };

export const fetchPhotoIfMissing =
  (id: string): Thunk<Promise<void>> =>
  async (dispatch, _getState, { api, photos }) => {
    if (await photos.locate(id)) return;
    await photos.save(id, await downloadPhoto(api, id));
    dispatch(photoArrived());
  };

/** Fetches a photo that is in use, and clears away one that isn't once the server has it. */
const settle =
  (id: string): Thunk<Promise<void>> =>
  async (dispatch, getState, { disk, photos }) => {
    const isInUse = (): boolean => selectImagesInUse(getState()).has(id);
    const inUse = isInUse();
    if (inUse) {
      await dispatch(fetchPhotoIfMissing(id));
    } else {
      // The change that dropped the photo must be on disk before its file goes.
      await dispatch(saveOrThrow());
      if (getState().sync.outbox[id] || isInUse()) return;
      await photos.remove(id);
    }
    if (inUse === isInUse()) disk.setPhotoToSettle(id, false);
  };

export const queueEveryPhoto =
  (): Thunk<Promise<void>> =>
  async (dispatch, getState, { photos }) => {
    for (const id of selectImagesInUse(getState())) {
      if (id && (await photos.locate(id)))
        dispatch(enqueue({ kind: 'photo', id }));
    }
  };

export const syncPhotos =
  (): Thunk<Promise<void>> =>
  async (dispatch, _getState, { api, disk }) => {
    const uploadAll = (): Promise<boolean> =>
      dispatch(sendQueued('photos', upload));
    let allUploaded = await uploadAll();
    let allSettled = true;
    for (const id of [...disk.photosToSettle].reverse()) {
      try {
        await dispatch(settle(id));
      } catch (error) {
        await throwIfOutage(api, error);
        // Most often the device that took the photo has not uploaded it yet.
        allSettled = false;
      }
      // Fetching years of photos takes hours, and one taken meanwhile exists nowhere else.
      allUploaded &&= await uploadAll();
    }
    await dispatch(saveOrThrow());
    if (!allUploaded || !allSettled)
      throw new Error('Some photos are still waiting');
  };
