import { cleanupAsync, render } from '@testing-library/react-native';

import { createApp } from '../../src/App';
import { createDevice } from './FakeDevice';
import { advanceTime, emitLayout, pressButtons } from './interactions';
import { launchMemberStores } from './stores';

export const GUIDE_PATH = '/g/freeze-card';
export const OFFLINE_MESSAGE = "You're offline. Try again when connected.";

/** Cold-starts the app on `device`, and kills any earlier launch. Each helper returns `device`. */
export async function renderApp(device = createDevice(), launchPath = null) {
  const App = createApp(device.createServices(launchPath));
  await cleanupAsync();
  render(<App />);
  // Once to read the device's storage, and once for the first screen's requests.
  await advanceTime(0);
  await advanceTime(0);
  return device;
}

export async function renderMemberApp(device = createDevice(), launchPath = null) {
  await launchMemberStores(device);
  return renderApp(device, launchPath);
}

export async function renderStepScreen(device = createDevice()) {
  await renderMemberApp(device, GUIDE_PATH);
  await pressButtons(/^Start$|^Resume/);
  emitLayout('image-viewport', 356, 300);
  return device;
}
