import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { createFakeServices } from '@/dev/fakes/createFakeServices';

import { ServicesProvider } from './ServicesContext';

it('starts on retry after the database failed to open', async () => {
  const services = createFakeServices();
  jest.spyOn(services.database, 'openConnection').mockRejectedValueOnce(new Error('disk is full'));
  render(
    <ServicesProvider
      services={services}
      renderStartupError={(retry) => <Text onPress={retry}>Retry</Text>}
    >
      <Text>Ready</Text>
    </ServicesProvider>,
  );

  fireEvent.press(await screen.findByText('Retry'));

  expect(await screen.findByText('Ready', {}, { timeout: 30_000 })).toBeOnTheScreen();
});
