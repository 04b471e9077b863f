import { editProfile, pickLogo } from '../../../src/store/account/profile';
import { save } from '../../../src/store/saving';
import { editTicket } from '../../../src/store/tickets/editing';
import {
  approve,
  removeTicket,
  reopen,
} from '../../../src/store/tickets/lifecycle';
import { openTicket } from '../../../src/store/tickets/loading';
import {
  addCameraPhoto,
  addScreenshots,
  removePhoto,
} from '../../../src/store/tickets/photos';
import { recordOn, SIGNED, writeDraft } from '../../support/offlinePhone';

const WRITTEN = {
  method: 'writtenReply',
  approverName: 'Dana R.',
  channel: 'text',
};

export const ACTION_ODDS = {
  create: 1,
  type: 5,
  addPhoto: 4,
  dropPhoto: 2,
  sign: 4,
  reopen: 3,
  remove: 2,
  changeProfile: 1,
};

/** What a user does, through the thunks that the screens call. The ledger hears of it once it is saved. */
export function actionsOn(phone, { chance, ledger, job }) {
  const { dispatch } = phone;
  const words = () => chance.bytes(4).toString('hex');
  const current = ({ id }) => recordOn(phone, id).ticket;

  const onTicket = (statuses, act, record) => async () => {
    const fitting = phone
      .state()
      .tickets.summaries.filter(({ status }) => statuses.includes(status));
    const ofJob = fitting.filter(({ reference }) => reference === job);
    const summary = chance.pick(
      ofJob.length > 0 && chance.below(5) > 0 ? ofJob : fitting,
    );
    if (!summary) return create();
    const { ticket } = await dispatch(openTicket(summary.id));
    const result = await act(ticket);
    if (await dispatch(save())) record(ticket, result);
  };
  const editing = change =>
    onTicket(
      ['draft'],
      ticket => dispatch(change(ticket)),
      ticket => ledger.edited(ticket, current(ticket)),
    );
  const typing = ({ id }) => editTicket(id, { scope: words() });

  async function create() {
    const id = writeDraft(phone, {
      scope: words(),
      noCharge: true,
      laborLines: [],
    });
    if (await dispatch(save()))
      ledger.edited({ updatedAt: '', photos: [] }, current({ id }));
    return current({ id }).reference;
  }

  return {
    create,
    type: editing(typing),
    addPhoto: editing(({ id }) => addCameraPhoto(id, 'camera')),
    dropPhoto: editing(({ id, photos }) =>
      photos.length > 0
        ? removePhoto(id, chance.pick(photos).id)
        : typing({ id }),
    ),
    sign: onTicket(
      ['draft'],
      async ticket => {
        const given = chance.pick([SIGNED, WRITTEN]);
        if (given === WRITTEN) await dispatch(addScreenshots(ticket.id));
        const ready =
          given === SIGNED ||
          recordOn(phone, ticket.id).local.screenshots.length > 0;
        if (ready) await dispatch(approve(ticket, given));
      },
      ticket => current(ticket).approval && ledger.approved(current(ticket)),
    ),
    reopen: onTicket(
      ['approved'],
      ({ id }) => dispatch(reopen(id)),
      ledger.reopened,
    ),
    remove: onTicket(
      ['draft', 'approved', 'voided'],
      ({ id }) => dispatch(removeTicket(id)),
      ledger.deleted,
    ),
    changeProfile: () =>
      dispatch(
        chance.pick([pickLogo(), editProfile({ businessName: words() })]),
      ),
  };
}
