import { LIMITS, photosOfKind, type Photo } from '@sayslip/core';
import { currentTime } from '../clock';
import {
  importImages,
  pickImages,
  type ImageTarget,
  type ImportProblem,
} from '../images';
import { enqueue } from '../sync/outbox';
import type { RootState, Thunk } from '../types';
import { editLocalWork, editTicket } from './editing';
import { forgetUnread } from './typing';

type Adding = Thunk<Promise<ImportProblem | null>>;

const newPhoto =
  (id: string, kind: Photo['kind']): Thunk<Photo> =>
  dispatch => ({
    id,
    kind,
    caption: '',
    takenAt: dispatch(currentTime()),
  });

const evidenceOf =
  (ticketId: string): Thunk<ImageTarget> =>
  (dispatch, getState) => ({
    use: 'evidence',
    room() {
      const ticket = getState().tickets.records[ticketId]?.ticket;
      return ticket
        ? LIMITS.photos - photosOfKind(ticket, 'evidence').length
        : 0;
    },
    attach(id) {
      if (getState().tickets.records[ticketId]?.ticket.status !== 'draft') {
        throw new Error('Another device locked or deleted the ticket');
      }
      const photo = dispatch(newPhoto(id, 'evidence'));
      dispatch(enqueue({ kind: 'photo', id }));
      dispatch(
        editTicket(ticketId, ticket => ({ photos: [...ticket.photos, photo] })),
      );
    },
  });

export const addCameraPhoto =
  (ticketId: string, uri: string): Adding =>
  dispatch =>
    dispatch(importImages([uri], dispatch(evidenceOf(ticketId))));

export const addLibraryPhotos =
  (ticketId: string): Adding =>
  dispatch =>
    dispatch(pickImages(dispatch(evidenceOf(ticketId))));

export const removePhoto =
  (ticketId: string, id: string): Thunk =>
  dispatch => {
    dispatch(
      editTicket(ticketId, ticket => ({
        photos: ticket.photos.filter(photo => photo.id !== id),
        removedPhotoIds: [...ticket.removedPhotoIds, id],
      })),
    );
    dispatch(forgetUnread(ticketId, key => key.startsWith(id)));
  };

const screenshotsOf = (state: RootState, ticketId: string): Photo[] =>
  state.tickets.records[ticketId]?.local.screenshots ?? [];

export const addScreenshots =
  (ticketId: string): Adding =>
  (dispatch, getState) =>
    dispatch(
      pickImages({
        use: 'replyScreenshot',
        room: () =>
          LIMITS.screenshots - screenshotsOf(getState(), ticketId).length,
        attach(id) {
          const screenshots = [
            ...screenshotsOf(getState(), ticketId),
            dispatch(newPhoto(id, 'replyScreenshot')),
          ];
          void dispatch(editLocalWork(ticketId, { screenshots }));
        },
      }),
    );

export const removeScreenshot =
  (ticketId: string, id: string): Thunk =>
  (dispatch, getState) => {
    const screenshots = screenshotsOf(getState(), ticketId).filter(
      photo => photo.id !== id,
    );
    void dispatch(editLocalWork(ticketId, { screenshots }));
  };
