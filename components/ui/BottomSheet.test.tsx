import { StackActions, useNavigation, type StackActionType } from '@react-navigation/native';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { useEffect, useState } from 'react';
import { BackHandler, Platform } from 'react-native';

import { useToast } from '@/contexts/ToastContext';
import { fillFields, pressButton } from '@/dev/testing/interactions';
import { renderWithServices } from '@/dev/testing/renderWithServices';

import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { TextField } from './TextField';

let dispatchAction: (action: StackActionType) => void;

function NoteField() {
  const [text, setText] = useState('');
  return <TextField label="Note" value={text} onChangeText={setText} />;
}

function OwnerScreen() {
  const [isOpen, setIsOpen] = useState(false);
  const { showToast } = useToast();
  const { dispatch } = useNavigation();
  useEffect(() => {
    dispatchAction = dispatch;
  }, [dispatch]);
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
  const { services } = await renderWithServices(<OwnerScreen />);
  await pressButton('Open');
  return services;
}

it('hides the screen beneath it from screen readers', async () => {
  await openSheet();

  expect(screen.queryByRole('button', { name: 'Open' })).toBeNull();
});

it('moves the screen reader’s focus to its title on the first layout only', async () => {
  const { screenReader } = await openSheet();
  const title = screen.getByRole('heading', { name: 'Sheet' });

  fireEvent(title, 'layout', { currentTarget: 'title view' });
  fireEvent(title, 'layout', { currentTarget: 'title view' });

  expect(screenReader.focusView.mock.calls).toEqual([['title view']]);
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

  await act(async () => dispatchAction(StackActions.push('Blank')));

  expect(screen.queryByText('Sheet')).toBeNull();
});

it('keeps typed text across a visit to another screen', async () => {
  await openSheet();
  await fillFields({ Note: 'Valve replaced' });

  await act(async () => dispatchAction(StackActions.push('Blank')));
  await act(async () => dispatchAction(StackActions.popToTop()));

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
    await act(async () => dispatchAction(StackActions.push('Blank')));

    expect(backListener(backEvent)).toBe(false);
  });
});
