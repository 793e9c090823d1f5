import AsyncStorage from '@react-native-async-storage/async-storage';
import { notificationAsync } from 'expo-haptics';
import { act, fireEvent, renderRouter, screen, within } from 'expo-router/testing-library';
import { AppState } from 'react-native';

import { save } from '@/state/changeStore';
import { launch } from '@/state/launch';
import { useWeek } from '@/state/weekStore';
import { task } from '@/testing/builders';

const TODAY = '2026-12-09';
const box = (name) => screen.getByRole('checkbox', { name });
const runAction = (name, actionName) => fireEvent(box(name), 'accessibilityAction', { nativeEvent: { actionName } });
const line = () => screen.getByTestId(`entry-${TODAY}`);
const settle = () => act(() => jest.advanceTimersByTimeAsync(1000));

// The router's test library brings a mock of Reanimated, which lacks these.
const reanimated = jest.requireMock('react-native-reanimated');
const { useSharedValue } = reanimated;
Object.assign(reanimated, {
  useReducedMotion: () => false,
  useSharedValue: (value) =>
    Object.create(useSharedValue(value), { addListener: { value: jest.fn() }, removeListener: { value: jest.fn() } }),
});

beforeAll(async () => {
  jest.useFakeTimers({ now: new Date(`${TODAY}T12:00:00`) });
  await launch();
  save([task('Pay rent', '2026-12-07'), task('Iron', '2026-12-08'), task('Post', '2026-12-08')]);
});

beforeEach(async () => {
  renderRouter('src/app');
  jest.setSystemTime(new Date(`${TODAY}T12:00:00`));
  await settle();
});

test('Return saves to AsyncStorage, and a key that beats the clearing of the field is not doubled', async () => {
  fireEvent.changeText(line(), 'Buy milk');
  fireEvent(line(), 'submitEditing');
  fireEvent.changeText(line(), 'Buy milkC');
  expect(line().props).toMatchObject({ value: 'C', submitBehavior: 'submit' });
  fireEvent.changeText(line(), 'Call bank');
  fireEvent(line(), 'submitEditing');
  await settle();
  expect(
    screen.getAllByTestId(`task-${TODAY}`).map((row) => within(row).getByRole('checkbox').props.accessibilityLabel),
  ).toEqual(['Buy milk', 'Call bank']);
  expect(JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).toContain('Call bank');
});

test('going to the background saves the line', () => {
  fireEvent.changeText(line(), 'Half a thought');
  act(() => AppState.addEventListener.mock.calls.at(-1)[1]('background'));
  expect(box('Half a thought')).toBeTruthy();
});

test.each([
  ['tab', 'Habits'],
  ['button', 'Settings'],
])('leaving by the %s %s saves the line, though the field reports no blur', async (role, name) => {
  fireEvent.changeText(line(), `Before ${name}`);
  fireEvent.press(screen.getByRole(role, { name }));
  await settle();
  expect(useWeek.getState().days[0].tasks.filter(({ text }) => text === `Before ${name}`)).toHaveLength(1);
});

test('a tick gives a haptic and clears an overdue row, and Undo brings it back', async () => {
  fireEvent.press(box('Pay rent'));
  expect(notificationAsync).toHaveBeenCalledWith('success');
  await settle();
  expect(screen.queryByRole('checkbox', { name: 'Pay rent' })).toBeNull();
  fireEvent.press(screen.getByRole('button', { name: 'Undo' }));
  expect(box('Pay rent')).not.toBeChecked();
});

test('a screen reader can skip and move', async () => {
  runAction('Iron', 'Skip');
  expect(screen.getByText('Skipped “Iron”')).toBeTruthy();
  runAction('Post', 'Move');
  await settle();
  fireEvent.press(screen.getByTestId('move-2026-12-11'));
  expect(within(screen.getByTestId('task-2026-12-11')).getByText('Post')).toBeTruthy();
});

test('every tab and Settings open', async () => {
  for (const [tab, text] of [
    ['Habits', 'New habit'],
    ['Year', 'Any time'],
    ['Review', 'Unlock Pro'],
  ]) {
    fireEvent.press(screen.getByRole('tab', { name: tab }));
    await settle();
    expect(screen.getByText(text)).toBeTruthy();
  }
  fireEvent.press(screen.getByRole('button', { name: 'Settings' }));
  await settle();
  expect(screen.getByText(/works locally only/)).toBeTruthy();
});
