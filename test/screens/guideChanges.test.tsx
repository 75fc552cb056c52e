import { screen } from '@testing-library/react-native';

import { buildGuide, buildProgress } from '../support/builders';
import {
  advanceTime,
  getButton,
  getHeading,
  pressButtons,
  setAppState,
  setOnline,
} from '../support/interactions';
import { renderApp, renderStepScreen } from '../support/renderApp';

const updatedGuide = buildGuide({
  version: 2,
  updatedAt: '2027-02-02T00:00:00Z',
  step: { text: 'New.' },
});
const otherGuide = buildGuide({ slug: 'other', title: 'Other guide' });

let device;

beforeEach(async () => {
  device = await renderStepScreen();
  await pressButtons('Continue');
});

describe('a card on a Home that was open before the change', () => {
  beforeEach(() => pressButtons('Stop for now'));

  test('opens the unavailable message for a withdrawn guide', async () => {
    device.server.guides = [otherGuide];

    await pressButtons(/^Freeze a lost card/);

    expect(getHeading('This guide is no longer available')).toBeOnTheScreen();
  });

  test('keeps its sheets working if the withdrawal arrives while one is open', async () => {
    device.server.guides = [otherGuide];
    device.network.delayResponses('GET /guides', 3_000);
    await pressButtons(/^Freeze a lost card/, 'I’m stuck');
    await advanceTime(3_000);

    await pressButtons(/^My screen looks different/);

    expect(getButton('None of these')).toBeOnTheScreen();
  });

  test("resumes another device's progress in a version that is still downloading", async () => {
    device.server.guides = [updatedGuide];
    device.server.getAccount().progress['freeze-card'] = buildProgress({
      guideVersion: 2,
      currentStep: 6,
    });
    device.network.delayResponses('GET /guides', 3_000);
    device.network.delayResponses('PUT /progress', 6_000);
    await setAppState('active');

    await pressButtons(/^Freeze a lost card/);
    await advanceTime(3_000);

    expect(getHeading('Step 6 of 6. New.')).toBeOnTheScreen();
  });

  test('opens the new steps of an updated guide, with a notice', async () => {
    device.server.guides = [updatedGuide];

    await pressButtons(/^Freeze a lost card/);

    expect(getHeading('Step 1 of 6. New.')).toBeOnTheScreen();
    expect(screen.getByText(/This guide was updated/)).toBeOnTheScreen();
  });
});

describe.each([
  ['updated', updatedGuide, /This guide was updated/],
  ['withdrawn', otherGuide, /No longer available/],
])('a guide that is %s while its Step is open', (_change, publishedGuide, expectedNotice) => {
  beforeEach(async () => {
    device.server.guides = [publishedGuide];
    await setAppState('active');
  });

  test('keeps its steps', async () => {
    await pressButtons('Continue');

    expect(screen.getByText('Instruction 3.')).toBeOnTheScreen();
  });

  test('keeps its images', () => {
    expect(device.imageStorage.countStepImages('freeze-card')).toBe(6);
  });

  test('keeps its notice after a failed revalidation', async () => {
    device.network.dropResponses('');
    await setOnline(device, false);

    await setOnline(device, true);

    expect(screen.getByText(expectedNotice)).toBeOnTheScreen();
  });

  test('shows its completionText on Done', async () => {
    await pressButtons('Continue', 'Continue', 'Continue', 'Continue', 'Finish');

    expect(screen.getByText('Your card is frozen.')).toBeOnTheScreen();
  });

  test('shows a notice', () => {
    expect(screen.getByText(expectedNotice)).toBeOnTheScreen();
  });
});

test('the update notice leads to the new steps', async () => {
  device.server.guides = [updatedGuide];
  await setAppState('active');

  await pressButtons('Start the new steps', 'Continue');

  expect(getHeading('Step 2 of 6. New.')).toBeOnTheScreen();
});

test('a cached guide is replaced by an older version after a backup is restored', async () => {
  device.server.guides = [updatedGuide];
  await renderApp(device);
  expect(device.keyValueStorage.values.get('guide:freeze-card')).toContain('New.');
  device.server.guides = [buildGuide()];
  await renderApp(device);
  await setOnline(device, false);

  await pressButtons(/^Freeze a lost card/);

  expect(screen.getByText('Instruction 2.')).toBeOnTheScreen();
});

describe('a saved guide in progress that is withdrawn', () => {
  beforeEach(async () => {
    await pressButtons('Back', 'Back', 'Save', 'Back');
    device.server.guides = [otherGuide];
    await setAppState('active');
  });

  test('has one card', () => {
    expect(screen.getAllByText('No longer available')).toHaveLength(1);
  });

  test('names its organisation', () => {
    expect(screen.root).toHaveTextContent(/Freeze a lost cardBarclaysNo longer available/);
  });

  test('is deleted from the cache', () => {
    expect(device.imageStorage.countStepImages('freeze-card')).toBe(0);
  });

  test('is removed from both lists by one press', async () => {
    await pressButtons('Remove Freeze a lost card');

    const { progress, saved } = device.server.getAccount();
    expect([progress, saved]).toEqual([{}, {}]);
  });
});
