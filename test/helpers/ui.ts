import {
  act,
  fireEvent,
  isHiddenFromAccessibility,
  screen,
  userEvent,
  within,
} from '@testing-library/react-native';
import { AppState } from 'react-native';

import { flushPromises } from './flushPromises';
import { SHEET_DISMISS_MS } from '../fakes/FakeBottomSheet';

type Name = string | RegExp;

export async function advanceTimers(milliseconds: number) {
  act(() => jest.advanceTimersByTime(milliseconds));
  await act(flushPromises);
}

export function getButton(name: Name) {
  return screen.getByRole('button', { name });
}

export function getRing() {
  return screen.getByRole('adjustable', { name: 'Tempo' });
}

export function getShownBpm() {
  return getRing().props['aria-valuenow'];
}

/** Writes the indicator of the visible screen as `x` for the lit dot and `.` for the others. */
export function readBeatDots() {
  const indicator = screen
    .getAllByTestId('beat-indicator', { includeHiddenElements: true })
    .findLast((element) => !isHiddenFromAccessibility(getHostParent(element)));
  const dots = within(indicator).getAllByTestId(/^beat-(un)?lit$/, { includeHiddenElements: true });
  return dots.map((dot) => (dot.props.testID === 'beat-lit' ? 'x' : '.')).join('');
}

function getHostParent({ parent }) {
  return typeof parent.type === 'string' ? parent : getHostParent(parent);
}

async function pressControl(role: string, name: Name) {
  await userEvent.press(screen.getByRole(role, { name }));
  await act(flushPromises);
}

export function pressButton(name: Name) {
  return pressControl('button', name);
}

export function selectOption(name: Name) {
  return pressControl('radio', name);
}

export function toggleSwitch(name: Name) {
  return pressControl('switch', name);
}

export function openTab(name: Name) {
  return pressControl('tab', name);
}

export async function holdButton(name: Name, duration: number) {
  await userEvent.longPress(getButton(name), { duration });
  await act(flushPromises);
}

export function waitForSheetToClose() {
  return advanceTimers(SHEET_DISMISS_MS);
}

export function getTextField() {
  return screen.getByDisplayValue(/.*/);
}

export function typeText(text: string) {
  fireEvent.changeText(getTextField(), text);
}

export async function performAccessibilityAction(element, actionName: string) {
  fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } });
  await act(flushPromises);
}

export async function setAppState(state: 'active' | 'background') {
  AppState.currentState = state;
  act(() =>
    jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener(state)),
  );
  await act(flushPromises);
}
