import { createNetwork } from '../../native/network';

test('only a definite "not connected" is offline, and no outside host is polled', () => {
  const NetInfo = { configure: jest.fn(), addEventListener: jest.fn() };
  const network = createNetwork(NetInfo);
  expect(NetInfo.configure.mock.calls[0][0].reachabilityShouldRun()).toBe(
    false,
  );

  const seen = [];
  network.watch(online => seen.push(online));
  const [report] = NetInfo.addEventListener.mock.calls[0];
  [null, false, true].forEach(isConnected =>
    report({ isConnected, isInternetReachable: false }),
  );
  expect(seen).toEqual([true, false, true]);
});
