import { hydrateRuntime, startBackgroundTasks } from '../../src/store/actions/lifecycle';
import { signIn } from '../../src/store/actions/signIn';
import { createRuntime } from '../../src/store/createRuntime';
import { PHONE_E164, SIGN_IN_CODE } from './FakeServer';

export function flushPromises() {
  return jest.advanceTimersByTimeAsync(0);
}

/** Launches the stores and background tasks without any screen, and kills any earlier launch. */
export async function launchRuntime(device) {
  const runtime = createRuntime(device.createServices());
  await hydrateRuntime(runtime);
  startBackgroundTasks(runtime);
  await flushPromises();
  return runtime;
}

export async function launchMemberRuntime(device, phoneE164 = PHONE_E164) {
  const runtime = await launchRuntime(device);
  await signIn(runtime, phoneE164, SIGN_IN_CODE);
  await flushPromises();
  return runtime;
}

export async function reconnectDevice({ network }) {
  network.clearFaults();
  network.setOnline(false);
  network.setOnline(true);
  await flushPromises();
}
