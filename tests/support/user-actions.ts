import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { settleApp } from './settle-app';
import {
  getLocalDate,
  resolveWallClockMs,
  toZonedTimestamp,
} from '../../src/domain/time/zoned-timestamp';

type AccessibleName = string | RegExp;

async function pressControl(role: string, name: AccessibleName) {
  await fireEvent.press(screen.getByRole(role, { name }));
  await settleApp();
}

export const pressButton = (name: AccessibleName) => pressControl('button', name);
export const selectRadio = (name: AccessibleName) => pressControl('radio', name);
export const toggleCheckbox = (name: AccessibleName) => pressControl('checkbox', name);
export const openTab = (name: string) =>
  pressControl(Platform.OS === 'ios' ? 'button' : 'tab', name);

export async function setSwitch(name: AccessibleName, isOn: boolean) {
  await fireEvent(screen.getByRole('switch', { name }), 'valueChange', isOn);
  await settleApp();
}

export async function fillField(label: AccessibleName, text: string) {
  const input = screen.getAllByLabelText(label).find((element) => element.type === 'TextInput');
  if (!input) throw new Error(`No TextInput has the label ${label}`);
  await fireEvent.changeText(input, text);
}

/** `date` is `YYYY-MM-DD`. */
export async function selectDate(label: string, date: string) {
  const picker = screen.getByLabelText(label);
  await fireEvent(picker, 'change', resolveWallClockMs(date, '12:00', picker.props.timeZone));
}

/** `time` is `HH:mm`. */
export async function selectTime(label: string, time: string) {
  const picker = screen.getByLabelText(label);
  const { valueMs, timeZone } = picker.props;
  await fireEvent(
    picker,
    'change',
    resolveWallClockMs(getLocalDate(toZonedTimestamp(valueMs, timeZone)), time, timeZone),
  );
}

export function listAnnouncements() {
  return jest
    .mocked(AccessibilityInfo.announceForAccessibilityWithOptions)
    .mock.calls.map(([message]) => message);
}

/** Accepts the notice, then declines health and notification access. */
export async function completeOnboarding() {
  await pressButton('I understand');
  await pressButton('Not now');
  await pressButton('Not now');
}
