import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { BackHandler, Platform, View } from 'react-native';

import { ToastProvider, useToast } from '@/contexts/ToastContext';
import { fillFields, pressButton } from '@/dev/testing/interactions';

import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { OverlayHost } from './OverlayHost';
import { TextField } from './TextField';

const Stack = createNativeStackNavigator();
const navigationRef = createNavigationContainerRef<{ Owner: undefined; Other: undefined }>();

function NoteField() {
  const [text, setText] = useState('');
  return <TextField label="Note" value={text} onChangeText={setText} />;
}

function OwnerScreen() {
  const [isOpen, setIsOpen] = useState(false);
  const { showToast } = useToast();
  return (
    <>
      <Button label="Open" onPress={() => setIsOpen(true)} />
      <BottomSheet visible={isOpen} title="Sheet" onClose={() => setIsOpen(false)}>
        <NoteField />
        <Button label="Save" onPress={() => showToast('Saved')} />
      </BottomSheet>
    </>
  );
}

async function openSheet() {
  render(
    <ToastProvider>
      <NavigationContainer ref={navigationRef}>
        <OverlayHost>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Owner" component={OwnerScreen} />
            <Stack.Screen name="Other" component={View} />
          </Stack.Navigator>
        </OverlayHost>
      </NavigationContainer>
    </ToastProvider>,
  );
  await pressButton('Open');
}

it('hides the screen beneath it from screen readers', async () => {
  await openSheet();

  expect(screen.queryByRole('button', { name: 'Open' })).toBeNull();
});

it('closes on a backdrop press', async () => {
  await openSheet();

  await pressButton('Dismiss');

  expect(screen.queryByText('Sheet')).toBeNull();
});

it('does not hide a toast', async () => {
  await openSheet();

  await pressButton('Save');

  expect(screen.getByText('Saved')).toBeVisible();
});

it('is hidden while another screen has the focus', async () => {
  await openSheet();

  await act(async () => navigationRef.navigate('Other'));

  expect(screen.queryByText('Sheet')).toBeNull();
});

it('keeps typed text across a visit to another screen', async () => {
  await openSheet();
  await fillFields({ Note: 'Valve replaced' });

  await act(async () => navigationRef.navigate('Other'));
  await act(async () => navigationRef.goBack());

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Valve replaced');
});

describe('Android back action', () => {
  const backEvent = { type: 'hardwareBackPress', timeStamp: 0 };
  let backListener: Parameters<typeof BackHandler.addEventListener>[1];

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, listener) => {
      backListener = listener;
      return { remove: jest.fn() };
    });
  });

  afterAll(() => jest.restoreAllMocks());

  it('closes the sheet', async () => {
    await openSheet();

    const isHandled = await act(async () => backListener(backEvent));

    expect(isHandled).toBe(true);
    expect(screen.queryByText('Sheet')).toBeNull();
  });

  it('is left to the navigator while the sheet is hidden', async () => {
    await openSheet();
    await act(async () => navigationRef.navigate('Other'));

    expect(backListener(backEvent)).toBe(false);
  });
});
