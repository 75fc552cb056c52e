import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState, DeviceEventEmitter, TextInput } from 'react-native';

import { PRESS_LOCK_MS } from '../../src/utils/pressLock';
import { SIGN_IN_CODE } from './FakeServer';

export function advanceTime(milliseconds) {
  return act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

export function getButton(name) {
  return screen.getByRole('button', { name });
}

export function getHeading(name) {
  return screen.getByRole('heading', { name });
}

export function getSwitch(name) {
  return screen.getByRole('switch', { name });
}

export async function pressControl(element) {
  fireEvent.press(element);
  await advanceTime(0);
  await advanceTime(PRESS_LOCK_MS);
}

export async function pressButtons(...names) {
  for (const name of names) {
    await pressControl(getButton(name));
  }
}

/** No screen has more than one text field. */
export function enterText(text) {
  fireEvent.changeText(screen.UNSAFE_getByType(TextInput), text);
}

export async function submitPhoneNumber(phoneNumber = '07700 900123') {
  enterText(phoneNumber);
  await pressButtons('Text me a code');
}

export async function submitCode(code = SIGN_IN_CODE) {
  enterText(code);
  await pressButtons('Continue');
}

export async function completeSignIn() {
  await submitPhoneNumber();
  await submitCode();
}

/** Jest has no layout engine, so a measured view needs its layout event. */
export function emitLayout(testId, width, height) {
  fireEvent(screen.getByTestId(testId), 'layout', { nativeEvent: { layout: { width, height } } });
}

async function emitDeviceEvent(eventName, payload) {
  act(() => DeviceEventEmitter.emit(eventName, payload));
  await advanceTime(PRESS_LOCK_MS);
}

export function setAppState(appState) {
  AppState.currentState = appState;
  return emitDeviceEvent('change', appState);
}

export function pressSystemBack() {
  return emitDeviceEvent('hardwareBackPress');
}

export function openLink(url) {
  return emitDeviceEvent('url', { url });
}

export async function setOnline(device, isOnline) {
  act(() => device.network.setOnline(isOnline));
  await advanceTime(0);
}

export async function askQuery(text) {
  enterText(text);
  await pressButtons('Ask');
}
