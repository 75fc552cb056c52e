import { screen } from '@testing-library/react-native';

import { createDevice } from '../support/FakeDevice';
import { askQuery, pressButtons } from '../support/interactions';
import { renderApp } from '../support/renderApp';

let device;

beforeEach(async () => {
  device = await renderApp(createDevice());
  await pressButtons('What do you need help with?');
});

describe.each([
  ['my card is 4111 1111 1111 1111', "Please don't share card numbers"],
  ['my PIN is 4111', "Please don't share your PIN or bank details"],
])('the query "%s"', (query, expectedMessage) => {
  beforeEach(() => askQuery(query));

  test('is refused with a message', () => {
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('is not sent', () => {
    expect(device.network.listRequests('POST /ask')).toEqual([]);
  });

  test('is not stored', () => {
    expect([...device.keyValueStorage.values.values()].join()).not.toContain('4111');
  });
});

test('the history keeps the five latest queries', async () => {
  for (const number of [1, 2, 3, 4, 5, 6]) {
    await askQuery(`query ${number}`);
  }

  await pressButtons('Clear');

  const queries = screen.getAllByText(/^query/).map((element) => element.children.join(''));
  expect(queries).toEqual(['query 6', 'query 5', 'query 4', 'query 3', 'query 2']);
});

describe.each(['my password is wrong', 'I want to end my life'])('the query "%s"', (query) => {
  beforeEach(() => askQuery(query));

  test('is sent', () => {
    expect(device.network.listRequests('POST /ask')).toHaveLength(1);
  });

  test('is not stored', () => {
    expect([...device.keyValueStorage.values.values()].join()).not.toContain(query);
  });
});

test('the history can be cleared', async () => {
  await askQuery('doctor');

  await pressButtons('Clear', 'Clear recent questions');

  expect(device.keyValueStorage.values.get('askHistory')).not.toContain('doctor');
});
