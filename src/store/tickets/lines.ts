import { LIMITS, type LaborLine, type MaterialLine } from '@sayslip/core';
import type { Thunk } from '../types';
import { editTicket } from './editing';
import { forgetUnread } from './typing';

/** Neither has a price: rates come from Settings, and prices from the user's typing. */
export interface NewLines {
  labor?: Partial<Omit<LaborLine, 'rate'>>[];
  materials?: Partial<Omit<MaterialLine, 'unitPrice'>>[];
}

/** Answers with the first new line's id, or null if the lines don't all fit. */
export const addLines =
  (
    id: string,
    { labor = [], materials = [] }: NewLines,
  ): Thunk<string | null> =>
  (dispatch, getState, { newId }) => {
    const { account, tickets } = getState();
    const ticket = tickets.records[id]?.ticket;
    if (!ticket) return null;
    const rate =
      account.profile.defaultRate || (ticket.laborLines.at(-1)?.rate ?? '');
    const newLabor = labor.map(line => ({
      id: newId(),
      description: '',
      hours: '',
      rate,
      ...line,
    }));
    const newMaterials = materials.map(line => ({
      id: newId(),
      description: '',
      quantity: '',
      unit: '',
      unitPrice: '',
      ...line,
    }));
    const laborLines = [...ticket.laborLines, ...newLabor];
    const materialLines = [...ticket.materialLines, ...newMaterials];
    if (laborLines.length + materialLines.length > LIMITS.lines) return null;
    dispatch(editTicket(id, { laborLines, materialLines }));
    return (newLabor[0] ?? newMaterials[0])?.id ?? null;
  };

export const removeLine =
  (id: string, lineId: string): Thunk =>
  dispatch => {
    dispatch(
      editTicket(id, ticket => ({
        laborLines: ticket.laborLines.filter(line => line.id !== lineId),
        materialLines: ticket.materialLines.filter(line => line.id !== lineId),
      })),
    );
    dispatch(forgetUnread(id, key => key.startsWith(lineId)));
  };
