import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { createFakeCrashReporter } from '@/dev/fakes/crashReporter';

import { ErrorBoundary } from './ErrorBoundary';

const renderError = new Error('render failure');

async function renderFailingChild() {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation();
  const crashReporter = createFakeCrashReporter();
  const Child = jest.fn().mockImplementation(() => {
    throw renderError;
  });
  render(
    <ErrorBoundary crashReporter={crashReporter}>
      <Child />
    </ErrorBoundary>,
  );
  await screen.findByText('Snagline hit a problem');
  return { crashReporter, Child };
}

it('reports a render error', async () => {
  const { crashReporter } = await renderFailingChild();

  expect(crashReporter.errors).toEqual([renderError]);
});

it('renders its children again on restart', async () => {
  const { Child } = await renderFailingChild();
  Child.mockReturnValue(<Text>Tickets</Text>);

  fireEvent.press(screen.getByRole('button', { name: 'Restart Snagline' }));

  expect(screen.getByText('Tickets')).toBeOnTheScreen();
});
