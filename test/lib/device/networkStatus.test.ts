import { createDeviceNetworkStatus } from '@/lib/device/networkStatus';

test('NetInfo never probes the internet, and only a change of connectivity is reported', async () => {
  const netInfo = { configure: jest.fn(), addEventListener: jest.fn(), refresh: jest.fn() };
  const networkStatus = createDeviceNetworkStatus(netInfo);
  expect(netInfo.configure.mock.calls[0][0].reachabilityShouldRun()).toBe(false);

  const onChange = jest.fn();
  networkStatus.subscribe(onChange);
  for (const isConnected of [true, true, false, false])
    netInfo.addEventListener.mock.calls[0][0]({ isConnected });
  expect(onChange).toHaveBeenCalledTimes(1);

  netInfo.refresh.mockResolvedValueOnce({ isConnected: false }).mockResolvedValueOnce({ isConnected: null });
  expect([await networkStatus.isConnected(), await networkStatus.isConnected()]).toEqual([false, true]);
});
