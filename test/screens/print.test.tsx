import { screen } from '@testing-library/react-native';

import { buildGuide, buildOrganisation } from '../support/builders';
import { createDevice } from '../support/FakeDevice';
import { pressButtons, setOnline } from '../support/interactions';
import { expectLoggedError } from '../support/loggedErrors';
import { GUIDE_PATH, renderMemberApp } from '../support/renderApp';

async function printGuide(device) {
  await renderMemberApp(device, GUIDE_PATH);
  await setOnline(device, false);
  await pressButtons('Print');
  return device.printHtml.mock.lastCall?.[0];
}

test('a cached guide prints offline with each part in order', async () => {
  const guide = buildGuide({
    stepCount: 3,
    warningText: 'Ring now.',
    helpText: 'Visit us.',
    helpPhoneNumber: '159',
  });
  guide.steps[0].branch = { label: 'Done', stepIndex: 3, guideId: null };
  guide.steps[1].branch = { label: 'Stolen', stepIndex: null, guideId: 'other' };
  const expectedParts = [
    '<h1>Freeze a lost card',
    'We are not Barclays',
    'Ring now',
    'Your phone',
    'tick-box',
    'Instruction 1',
    'Go to step 3',
    'data:freeze-card.1.webp',
    '<rect',
    'Use our guide “Other guide”',
    'Your card is frozen',
    'Visit us',
    'Call 159',
    'https://tapalong.test/g/freeze-card',
  ];

  const html = await printGuide(
    createDevice(guide, buildGuide({ slug: 'other', title: 'Other guide' })),
  );

  expect(html).toMatch(new RegExp(expectedParts.join('.*'), 's'));
});

test("the guide's text is escaped", async () => {
  const text = '"><script>';
  const fields = {
    title: text,
    warningText: text,
    helpText: text,
    completionText: text,
    prerequisites: [text],
  };
  const guide = buildGuide({
    ...fields,
    organisation: buildOrganisation(text),
    step: { text, imageAlt: text },
  });

  expect(await printGuide(createDevice(guide))).not.toContain('<script>');
});

test('a guide with a missing image shows a message instead of printing', async () => {
  const device = createDevice();
  device.imageStorage.failingFileNames.add('freeze-card.4.webp');

  const html = await printGuide(device);

  expect(html).toBeUndefined();
  expect(screen.getByText(/pictures are not on your phone yet/)).toBeOnTheScreen();
});

test('a print dialog that fails to open shows a message', async () => {
  const device = createDevice();
  device.printHtml.mockRejectedValue(new Error('No print service'));

  await printGuide(device);

  expect(screen.getByText(/Printing did not start/)).toBeOnTheScreen();
  expectLoggedError(/No print service/);
});
