// First, because it installs the mocks that gesture-handler must load.
import 'expo-router/testing-library';

import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Keyboard } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { advanceTime, pressControl } from '../support/app';
import { renderDetail } from '../support/detail';

const queryNoteField = () => screen.queryByLabelText(/^Details/);

async function dragSheet(endEvent) {
  await act(async () =>
    fireGestureHandler(getByGestureTestId('sheet-drag'), [
      { state: State.BEGAN },
      { state: State.ACTIVE },
      { state: State.END, velocityY: 0, ...endEvent },
    ]),
  );
  await advanceTime(0);
}

function emitKeyboardEvents(change, endCoordinates) {
  return act(async () => {
    DeviceEventEmitter.emit(`keyboardWill${change}`, { endCoordinates });
    DeviceEventEmitter.emit(`keyboardDid${change}`, { endCoordinates });
  });
}

beforeEach(async () => {
  await renderDetail();
  await pressControl(/Report a problem/);
});

test.each([
  ['a long drag', { translationY: 120 }],
  ['a flick', { translationY: 20, velocityY: 1_000 }],
])('%s closes the sheet', async (_, endEvent) => {
  await dragSheet(endEvent);
  expect(queryNoteField()).toBeNull();
});

test.each([
  ['a short drag', { translationY: 40 }],
  ['a drag that ends moving up', { translationY: 120, velocityY: -600 }],
  ['a drag that the system cancels', { translationY: 120, state: State.CANCELLED }],
])('%s leaves the sheet open', async (_, endEvent) => {
  await dragSheet(endEvent);
  expect(queryNoteField()).toBeOnTheScreen();
});

test('a drag asks before it discards a draft', async () => {
  fireEvent.changeText(queryNoteField(), 'Now a bank.');
  await dragSheet({ translationY: 120 });

  expect(screen.getByRole('button', { name: 'Discard' })).toBeOnTheScreen();
});

test('the question about a draft closes the keyboard', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  fireEvent.changeText(queryNoteField(), 'Now a bank.');
  await pressControl('Close');

  expect(dismissKeyboard).toHaveBeenCalled();
});

describe('with the keyboard open', () => {
  const getFrame = () => screen.getByTestId('keyboard-frame');

  beforeEach(async () => {
    const nativeEvent = { layout: { y: 0, height: 800 } };
    await act(async () => fireEvent(getFrame(), 'layout', { nativeEvent, persist: jest.fn() }));
    await emitKeyboardEvents('Show', { screenY: 500, height: 300 });
  });

  test('the sheet is above it', () => {
    expect(getFrame()).toHaveStyle({ paddingBottom: 300 });
  });

  test('closing it leaves no gap below the sheet', async () => {
    // Android reports the height between the system bars as the closed keyboard's position.
    await emitKeyboardEvents('Hide', { screenY: 728, height: 0 });
    expect(getFrame()).toHaveStyle({ paddingBottom: 0 });
  });
});
