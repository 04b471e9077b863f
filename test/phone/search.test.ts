import {
  recentJobs,
  searchMatcher,
  summarize,
} from '../../src/models/ticketSummary';
import { draftTicket } from '../support/tickets';

const summary = summarize(
  draftTicket({
    jobName: 'Café Søder (rear)',
    customerName: 'Zoë O’Neil 李',
    number: 12,
    reference: '7F3A-92C1',
  }),
);

test.each([
  '',
  'cafe',
  'CAFÉ soder',
  "zoe o'neil",
  'oneil',
  '李',
  '(rear)',
  '12',
  '#12',
  '7f3a-92c1',
  '92C1',
  ' zoe,  outlets ',
])('search for %j finds the ticket', query =>
  expect(searchMatcher(query)(summary)).toBe(true),
);

test.each(['garage', 'cafe garage', '1', '92', '.*'])(
  'search for %j does not',
  query => {
    expect(searchMatcher(query)(summary)).toBe(false);
  },
);

test('recent jobs are distinct, and carry their latest details', () => {
  const tickets = [
    { jobName: 'Being typed' },
    { jobName: 'Alder St', customerPhone: '555 0199' },
    { jobName: '' },
    { jobName: 'alder st', customerPhone: '555 0142' },
    { jobName: 'Garage' },
  ].map(fields => summarize(draftTicket(fields)));
  expect(recentJobs(tickets, tickets[0].id)).toMatchObject([
    { jobName: 'Alder St', customerPhone: '555 0199' },
    { jobName: 'Garage' },
  ]);
});
