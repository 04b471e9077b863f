import { cameraStateOf } from '../../native/views/cameraState';

test.each([
  ['not-determined', false, 'starting', 'starting'],
  ['not-determined', true, 'starting', 'denied'],
  ['denied', false, 'starting', 'denied'],
  ['restricted', false, 'starting', 'denied'],
  ['authorized', true, 'ready', 'ready'],
  ['authorized', false, 'unavailable', 'unavailable'],
])(
  'permission %s, asked %s and session %s show as %s',
  (permission, hasAsked, session, state) => {
    expect(cameraStateOf(permission, hasAsked, session)).toBe(state);
  },
);
