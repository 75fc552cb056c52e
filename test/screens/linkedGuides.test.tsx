import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { buildGuide } from '../support/builders';
import { createDevice } from '../support/FakeDevice';
import { getButton, getHeading, pressButtons, setOnline } from '../support/interactions';
import { GUIDE_PATH, renderApp, renderMemberApp, renderStepScreen } from '../support/renderApp';

const LABEL = 'I don’t see this';
const otherGuide = buildGuide({ slug: 'other', title: 'Other guide', stepCount: 1 });

function buildBranchingGuide(target) {
  const guide = buildGuide();
  guide.steps[1].branch = { label: LABEL, stepIndex: null, guideId: null, ...target };
  return guide;
}

describe('a branch from step 2 to step 5', () => {
  let device;

  beforeEach(async () => {
    device = await renderStepScreen(createDevice(buildBranchingGuide({ stepIndex: 5 })));
    await pressButtons('Continue', LABEL);
  });

  test('opens step 5', () => {
    expect(getHeading(/^Step 5 of 6/)).toBeOnTheScreen();
  });

  test('is undone by Back after a relaunch', async () => {
    await renderApp(device);

    await pressButtons(/^Freeze a lost card/, 'Back');

    expect(getHeading(/^Step 2 of 6/)).toBeOnTheScreen();
  });

  test('does not affect Back once step 5 is reached by Continue', async () => {
    await pressButtons('Back', 'Continue', 'Continue', 'Continue');

    await pressButtons('Back');

    expect(getHeading(/^Step 4 of 6/)).toBeOnTheScreen();
  });
});

describe('a branch to another guide, followed offline,', () => {
  beforeEach(async () => {
    const device = await renderStepScreen(
      createDevice(buildBranchingGuide({ guideId: 'other' }), otherGuide),
    );
    await setOnline(device, false);
    await pressButtons('Continue', LABEL, 'Start');
  });

  test('starts that guide', () => {
    expect(getHeading(/^Step 1 of 1/)).toBeOnTheScreen();
  });

  test('is undone by Back', async () => {
    await pressButtons('Back', 'Back');

    expect(getHeading(/^Step 2 of 6/)).toBeOnTheScreen();
  });
});

test('a branch to a guide outside the catalogue has no button', async () => {
  await renderStepScreen(createDevice(buildBranchingGuide({ guideId: 'withdrawn' })));

  await pressButtons('Continue');

  expect(screen.queryByText(LABEL)).toBeNull();
});

test('finishing a prerequisite after a relaunch leads back to the guide that needed it', async () => {
  const device = createDevice(buildGuide({ prerequisiteGuideIds: ['other'] }), otherGuide);
  await renderMemberApp(device, GUIDE_PATH);
  await pressButtons('Show me: Other guide', 'Start');
  await renderApp(device);

  await pressButtons(/^Other guide/, 'Finish', 'Now go back to: Freeze a lost card');

  expect(getHeading('Freeze a lost card')).toBeOnTheScreen();
});

test("only the prerequisite for the device's platform is offered", async () => {
  const platformGuides = ['android', 'ios'].map((platform) =>
    buildGuide({ slug: platform, title: platform, platform }),
  );
  const guide = buildGuide({ prerequisiteGuideIds: ['android', 'ios'] });

  await renderApp(createDevice(guide, ...platformGuides), GUIDE_PATH);

  expect(getButton(/^Show me/)).toHaveAccessibleName(`Show me: ${Platform.OS}`);
});
