import { act, screen, waitFor } from '@testing-library/react-native';
import { useGetProfileQuery } from '../api/profile';
import { Button, OfflineBanner, Text } from '../components';
import { pressButton } from '../testing/interactions';
import { renderScreen } from '../testing/renderScreen';
import { useServerEvent } from './connection';

function ProfileName() {
  const { data, refetch } = useGetProfileQuery();
  return (
    <>
      <OfflineBanner />
      <Text>{data?.firstName}</Text>
      <Button label="Refresh" onPress={refetch} />
    </>
  );
}

async function renderWithServerOutage() {
  const { server } = await renderScreen(ProfileName);
  await screen.findByText('Maya');
  server.isReachable = false;
  await pressButton('Refresh');
  return server;
}

test('an unreachable server shows the banner above the cached data', async () => {
  await renderWithServerOutage();

  expect(await screen.findByText('Offline')).toBeOnTheScreen();
  expect(screen.getByText('Maya')).toBeOnTheScreen();
});

test('the banner disappears when the server answers again', async () => {
  const server = await renderWithServerOutage();
  await screen.findByText('Offline');

  server.isReachable = true;

  await waitFor(() =>
    expect(screen.queryByText('Offline')).not.toBeOnTheScreen(),
  );
});

test('queries are refetched when the device reconnects', async () => {
  const { services } = await renderScreen(ProfileName, { isOnline: false });

  await act(async () => services.network.setOnline(true));

  expect(await screen.findByText('Maya')).toBeOnTheScreen();
});

test('a listener receives only the event that it names', async () => {
  const listener = jest.fn();
  const { services } = await renderScreen(function Subscriber() {
    useServerEvent('batchChanged', listener);
    return null;
  });

  services.realtime.emitEvent('applicationChanged', { id: 'application-1' });
  services.realtime.emitEvent('batchChanged', { id: 'batch-1' });

  expect(listener.mock.calls).toEqual([[{ id: 'batch-1' }]]);
});
