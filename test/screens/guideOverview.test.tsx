import { screen } from '@testing-library/react-native';

import { buildGuide, buildProgress } from '../support/builders';
import { createDevice } from '../support/FakeDevice';
import { completeSignIn, getButton, getHeading, pressButtons } from '../support/interactions';
import { GUIDE_PATH, renderApp, renderMemberApp } from '../support/renderApp';

function renderWithProgress(progress, guide = buildGuide()) {
  const device = createDevice(guide);
  device.server.getAccount().progress[guide.id] = buildProgress(progress);
  return renderMemberApp(device, GUIDE_PATH);
}

test('repeats the independence note', async () => {
  await renderApp(createDevice(), GUIDE_PATH);

  expect(screen.getByText('We are not Barclays. Tapalong is independent.')).toBeOnTheScreen();
});

test.each([
  [null, /Your screens may look different/],
  ['2027-02-03', /checked this guide on 3 February 2027/],
])('describes verifiedOn %s', async (verifiedOn, expectedText) => {
  await renderApp(createDevice(buildGuide({ verifiedOn })), GUIDE_PATH);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test.each(['warningText', 'helpText'])('shows %s to a visitor', async (fieldName) => {
  await renderApp(
    createDevice(buildGuide({ [fieldName]: 'Stolen? Ring the bank now.' })),
    GUIDE_PATH,
  );

  expect(screen.getByText('Stolen? Ring the bank now.')).toBeOnTheScreen();
});

test('Start is disabled until the guide and its warning have loaded', async () => {
  const device = await renderApp();
  device.network.delayResponses('GET /guides', 5_000);

  await pressButtons(/^Barclays/, /^Freeze a lost card/);

  expect(getButton('Start')).toBeDisabled();
});

test('resumes at currentStep when guideVersion matches', async () => {
  await renderWithProgress({ currentStep: 3 });

  await pressButtons('Resume at step 3');

  expect(getHeading(/^Step 3 of 6/)).toBeOnTheScreen();
});

test('resumes at step 1 with a notice when guideVersion differs', async () => {
  await renderWithProgress({ guideVersion: 1 }, buildGuide({ version: 2 }));

  await pressButtons(/^Resume/);

  expect(getHeading(/^Step 1 of 6/)).toBeOnTheScreen();
  expect(screen.getByText(/This guide was updated/)).toBeOnTheScreen();
});

test.each([
  ['in_progress', ['Start again', 'Yes, start again']],
  ['finished', ['Start again']],
])('%s progress is reset by %j', async (state, buttonNames) => {
  const { server } = await renderWithProgress({ state });

  await pressButtons(...buttonNames);

  const expected = { currentStep: 1, state: 'in_progress' };
  expect(server.getAccount().progress['freeze-card']).toMatchObject(expected);
});

test('a cancelled Start again keeps currentStep', async () => {
  const { server } = await renderWithProgress({ currentStep: 3 });

  await pressButtons('Start again', 'No, keep my place');

  expect(server.getAccount().progress['freeze-card'].currentStep).toBe(3);
});

test('Remove from Carry on deletes the progress', async () => {
  const { server } = await renderWithProgress({ currentStep: 3 });

  await pressButtons('Remove from Carry on', 'Yes, remove it');

  expect(server.getAccount().progress).toEqual({});
});

test('a member reads all the steps as one list', async () => {
  await renderMemberApp(createDevice(), GUIDE_PATH);

  await pressButtons('Read all the steps');

  expect(screen.getAllByText(/^Instruction/)).toHaveLength(6);
});

test('the list of all the steps opens any step', async () => {
  await renderMemberApp(createDevice(), GUIDE_PATH);

  await pressButtons('Read all the steps', 'Step 4. Instruction 4.');

  expect(getHeading(/^Step 4 of 6/)).toBeOnTheScreen();
});

test('a visitor is not offered the steps', async () => {
  await renderApp(createDevice(), GUIDE_PATH);

  expect(screen.queryByRole('button', { name: /all the steps|Print/ })).toBeNull();
});

test('a visitor who presses Save returns from sign-in with the guide saved', async () => {
  await renderApp(createDevice(), GUIDE_PATH);
  await pressButtons('Save');

  await completeSignIn();

  expect(getButton('Unsave')).toBeOnTheScreen();
});

test('a saved guide is listed on Home', async () => {
  await renderMemberApp(createDevice(), GUIDE_PATH);

  await pressButtons('Save', 'Back');

  expect(getButton('Freeze a lost card, Barclays · Works offline')).toBeOnTheScreen();
});

test('an unsaved guide is not listed on Home', async () => {
  await renderMemberApp(createDevice(), GUIDE_PATH);

  await pressButtons('Save', 'Unsave', 'Back');

  expect(screen.queryByText('Saved guides')).toBeNull();
});

test('Share names the guide, its organisation and Tapalong before the slug-only link', async () => {
  const { sharedMessages } = await renderMemberApp(createDevice(), GUIDE_PATH);

  await pressButtons('Share');

  expect(sharedMessages).toEqual([
    'I thought this might help: “Freeze a lost card” (Barclays). It is a step-by-step guide in Tapalong, an independent help app.\nhttps://tapalong.test/g/freeze-card',
  ]);
});
