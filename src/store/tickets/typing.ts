import {
  FIELDS,
  fieldKey,
  LONGEST_KEPT_INPUT,
  readField,
  type FieldName,
} from '../../models/fields';
import type { Thunk } from '../types';
import { editLocalWork, editTicket } from './editing';

export const forgetUnread =
  (id: string, isStale: (key: string) => boolean): Thunk =>
  (dispatch, getState) => {
    const entries = Object.entries(
      getState().tickets.records[id]?.local.unread ?? {},
    );
    const kept = entries.filter(([key]) => !isStale(key));
    if (kept.length < entries.length)
      void dispatch(editLocalWork(id, { unread: Object.fromEntries(kept) }));
  };

/** Fills whole fields at once, in place of whatever was typed there. */
export const fillFields =
  (id: string, values: Partial<Record<FieldName, string>>): Thunk =>
  dispatch => {
    dispatch(editTicket(id, values));
    dispatch(forgetUnread(id, key => key in values));
  };

/** Saves a keystroke. Input that can't go on the ticket is kept beside it, to be mended. */
export const typeInto =
  (id: string, name: FieldName, typed: string, itemId?: string): Thunk =>
  (dispatch, getState) => {
    const key = fieldKey(name, itemId);
    const { value, problem } = readField(name, typed);
    // "8.87", typed on the way to "8.875", must not stay behind as if it were meant.
    const change =
      problem && !FIELDS[name].amount ? {} : { [name]: value ?? '' };
    const inList = <Item extends { id: string }>(items: Item[]): Item[] =>
      items.some(item => item.id === itemId)
        ? items.map(item =>
            item.id === itemId ? { ...item, ...change } : item,
          )
        : items;

    dispatch(
      editTicket(id, ({ laborLines, materialLines, photos }) =>
        itemId
          ? {
              laborLines: inList(laborLines),
              materialLines: inList(materialLines),
              photos: inList(photos),
            }
          : change,
      ),
    );
    if (problem) {
      const unread = {
        ...getState().tickets.records[id]?.local.unread,
        [key]: typed.slice(0, LONGEST_KEPT_INPUT),
      };
      void dispatch(editLocalWork(id, { unread }));
    } else {
      dispatch(forgetUnread(id, stale => stale === key));
    }
  };
