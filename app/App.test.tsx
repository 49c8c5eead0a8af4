import { render, screen } from '@testing-library/react-native';

import { createFakeServices } from '@/dev/fakes/createFakeServices';
import { pressButton } from '@/dev/testing/interactions';

import { App } from './App';

it('starts on Retry after the database failed to open', async () => {
  const services = createFakeServices();
  jest.spyOn(services.database, 'openConnection').mockRejectedValueOnce(new Error('disk full'));
  render(<App services={services} />);

  await pressButton('Retry');

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeVisible();
});
