import { screen } from '@testing-library/react-native';

import { buildGuide } from '../support/builders';
import { createDevice, FakeDevice } from '../support/FakeDevice';
import { getButton, getHeading, pressButtons, setAppState } from '../support/interactions';
import { GUIDE_PATH, renderMemberApp, renderStepScreen } from '../support/renderApp';

const targetApp = { name: 'the NHS App', androidPackage: 'com.example', iosUrl: '' };
const RETURN_HINT = 'Done that? Press Continue.';

async function leaveAndReturn() {
  await setAppState('background');
  await setAppState('active');
}

describe('the button for targetApp', () => {
  test('opens the app', async () => {
    const { appLauncher } = await renderStepScreen(createDevice(buildGuide({ targetApp })));

    await pressButtons('Open the NHS App');

    expect(appLauncher.openedAppNames).toEqual(['the NHS App']);
  });

  test.each([
    ['linkUrl', 'https://www.nhs.uk'],
    ['branch', { label: 'Skip', stepIndex: 6, guideId: null }],
  ])('is absent on a step with a %s', async (fieldName, value) => {
    await renderStepScreen(createDevice(buildGuide({ targetApp, step: { [fieldName]: value } })));

    expect(screen.queryByText('Open the NHS App')).toBeNull();
  });

  describe('for an app that is not installed', () => {
    let device;

    beforeEach(async () => {
      device = createDevice(buildGuide({ targetApp }));
      device.appLauncher.isInstalled = false;
      await renderStepScreen(device);
    });

    test('is absent', () => {
      expect(screen.queryByText('Open the NHS App')).toBeNull();
    });

    test('appears once the app is installed', async () => {
      device.appLauncher.isInstalled = true;

      await leaveAndReturn();

      expect(getButton('Open the NHS App')).toBeOnTheScreen();
    });
  });

  test('is replaced by directions if the app does not open', async () => {
    const { appLauncher } = await renderStepScreen(createDevice(buildGuide({ targetApp })));
    appLauncher.isInstalled = false;

    await pressButtons('Open the NHS App');

    expect(screen.getByText(/Go to your home screen, look for the NHS App/)).toBeOnTheScreen();
    expect(screen.queryByText('Open the NHS App')).toBeNull();
  });
});

describe('the sheet on leaving and coming back', () => {
  async function renderFirstStep(phoneKind = 'iphone') {
    const device = Object.assign(new FakeDevice(), { phoneKind });
    await renderMemberApp(device, GUIDE_PATH);
    await pressButtons('Start');
  }

  test.each([
    ['iphone', /round Home button/],
    ['android', /a circle there/],
    ['samsung', /a rounded square there/],
  ])('precedes the first step with the text for phoneKind %s', async (phoneKind, expectedText) => {
    await renderFirstStep(phoneKind);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('does not open by itself a second time', async () => {
    await renderFirstStep();

    await pressButtons('Show me the step', 'Stop for now', /^Freeze a lost card/);

    expect(getHeading(/^Step 1 of 6/)).toBeOnTheScreen();
  });

  test('opens from I’m stuck', async () => {
    await renderStepScreen();

    await pressButtons('I’m stuck', 'How to leave and come back');

    expect(getHeading('How to leave and come back')).toBeOnTheScreen();
  });
});

describe('the return hint', () => {
  beforeEach(() => renderStepScreen(createDevice(buildGuide({ stepCount: 2 }))));

  test('appears on returning from the background', async () => {
    await leaveAndReturn();

    expect(screen.getByText(RETURN_HINT)).toBeOnTheScreen();
  });

  test('is absent on the next step', async () => {
    await leaveAndReturn();

    await pressButtons('Continue');

    expect(screen.queryByText(/^Done that/)).toBeNull();
  });

  test('names Finish on the last step', async () => {
    await pressButtons('Continue');

    await leaveAndReturn();

    expect(screen.getByText('Done that? Press Finish.')).toBeOnTheScreen();
  });
});
