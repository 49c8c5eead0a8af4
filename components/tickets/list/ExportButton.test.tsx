import { screen } from '@testing-library/react-native';

import { fillFields, pressButton, pressControl } from '@/dev/testing/interactions';
import { renderApp } from '@/dev/testing/renderApp';
import { getTimeZone } from '@/services/device/timeZone';

it('is not offered to a technician', async () => {
  await renderApp({ role: 'technician' });
  await screen.findByLabelText('Search tickets');

  expect(screen.queryByRole('button', { name: 'Export this list' })).toBeNull();
});

it('exports with the list’s current filters', async () => {
  const { services } = await renderApp({ role: 'supervisor' });
  await pressControl('radio', 'Resolved');
  await fillFields({ 'Search tickets': 'R&D #2' });
  await pressButton('Export this list');

  await pressButton('Export CSV');

  const { searchParams } = new URL(services.documents.shareCsv.mock.lastCall?.[0].url ?? '');
  expect(Object.fromEntries(searchParams)).toEqual({
    scope: 'reported',
    status: 'resolved',
    q: 'R&D #2',
    timeZone: getTimeZone(),
  });
});

it('aborts the download on Cancel', async () => {
  const { services } = await renderApp({ role: 'supervisor' });
  services.documents.shareCsv.mockReturnValue(new Promise(() => undefined));
  await pressButton('Export this list');
  await pressButton('Export CSV');

  await pressButton('Cancel');

  expect(services.documents.shareCsv.mock.lastCall?.[0].signal.aborted).toBe(true);
});

it('reports a failed download', async () => {
  const { services } = await renderApp({ role: 'supervisor' });
  services.documents.shareCsv.mockRejectedValue(new Error('unexpected end of stream'));
  await pressButton('Export this list');

  await pressButton('Export CSV');

  expect(await screen.findByText('The export didn’t finish')).toBeOnTheScreen();
});

it('is disabled offline', async () => {
  await renderApp({ role: 'supervisor', isOnline: false });

  await pressButton('Export this list');

  expect(screen.getByRole('button', { name: 'Export CSV' })).toBeDisabled();
});
