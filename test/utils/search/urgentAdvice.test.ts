import { strings } from '../../../src/i18n/en';
import { findUrgentAdvice, isGuideSafeWithAdvice } from '../../../src/utils/search/urgentAdvice';
import { buildGuide } from '../../support/builders';

test.each([
  ['My chest feels tight', 'emergency'],
  ['she has fallen and cannot get up', 'emergency'],
  ['My wife has fallen down the stairs', 'emergency'],
  ['he is not responding', 'emergency'],
  ['his face is drooping', 'emergency'],
  ['I have taken too many tablets', 'emergency'],
  ['shortness of breath', 'emergency'],
  ['my house is on fire', 'emergency'],
  ['someone is breaking in', 'emergency'],
  ['I feel suicidal', 'samaritans'],
  ["I don't want to live", 'samaritans'],
  ["I don't want to go on", 'samaritans'],
  ['I have run out of insulin', 'nhs111'],
  ['I need a doctor tonight', 'nhs111'],
  ['I think I am being scammed', 'scam'],
  ['I gave away my PIN', 'scam'],
  ['the bank rang and said to transfer my savings', 'scam'],
  ['a man told me to move my money', 'scam'],
  ['a man is asking for my code', 'scam'],
  ['a man on the phone needs my PIN', 'scam'],
  ['someone has taken money from my account', 'scam'],
  ['a text from my son asking for money', 'scam'],
  ['put it in a safe account', 'scam'],
])('"%s" gets %s advice', (text, expectedAdvice) => {
  expect(findUrgentAdvice(text)).toBe(expectedAdvice);
});

test.each([
  '',
  'I want to see a doctor',
  'bus to Manchester is a pain',
  'chest x-ray results',
  'I forgot my PIN',
  'move my appointment',
  'my phone is not responding',
  "I don't want to go on the bus",
  'is there a strike on the trains',
  'send money to my son',
  'order more tablets',
])('"%s" gets no advice', (text) => {
  expect(findUrgentAdvice(text)).toBeNull();
});

test.each([
  ['he went down in the hall and his eyes are shut', 'emergency'],
  ['the family would be relieved if I were gone', 'samaritans'],
  ['my waterworks have been stinging since Sunday', 'nhs111'],
  ['some crooks have got hold of my savings', 'scam'],
])('indirect wording "%s" gets %s advice', (text, expectedAdvice) => {
  expect(findUrgentAdvice(text)).toBe(expectedAdvice);
});

test.each(['he is', 'I feel', 'pills', 'my money', "I don't want to"])(
  'the incomplete query "%s" gets no advice',
  (text) => {
    expect(findUrgentAdvice(text)).toBeNull();
  },
);

test('no advice hides the guide that answers a common query', () => {
  const answers = [
    'nhs-app-book-gp-appointment',
    'barclays-see-balance',
    'ncsc-spot-scam-message',
    'iphone-make-text-bigger',
    'iphone-answer-call',
  ].map((slug) => buildGuide({ slug }));

  const hiddenQueries = strings.search.commonQueries.filter((query, index) => {
    const advice = findUrgentAdvice(query);
    return advice && !isGuideSafeWithAdvice(answers[index], advice);
  });

  expect(hiddenQueries).toEqual([]);
});

test.each(['I need an ambulence', 'she is unconcious', 'hart atack', 'he stoped brething'])(
  'allows for the misspelling in "%s"',
  (text) => {
    expect(findUrgentAdvice(text)).toBe('emergency');
  },
);

test.each(["won't", 'won‘t', 'won’t', 'won`t', 'won´t', 'wonʼt', 'wont', 'will not'])(
  'reads "%s" as a negation',
  (negation) => {
    expect(findUrgentAdvice(`he ${negation} wake up`)).toBe('emergency');
  },
);

test.each([
  'chest pain, I had a heart attack two years ago',
  'chest pain after physio',
  'he was watching a film and stopped breathing',
])('harmless context does not suppress the emergency in "%s"', (text) => {
  expect(findUrgentAdvice(text)).toBe('emergency');
});

test('returns the most urgent advice when several kinds match', () => {
  expect(findUrgentAdvice('I want to die and have taken an overdose')).toBe('emergency');
});

test.each([
  ['natwest-see-pin', 'scam', false],
  ['barclays-pay-someone-new', 'scam', false],
  ['tsb-approve-online-payment', 'scam', false],
  ['any-bank-call-159', 'scam', true],
  ['barclays-freeze-card', 'scam', true],
  ['nhs-app-order-repeat-prescription', 'nhs111', false],
  ['nhs-111-get-emergency-medicine', 'nhs111', true],
  ['nhs-111-check-symptoms', 'emergency', false],
  ['nhs-111-get-emergency-medicine', 'samaritans', false],
] as const)('isGuideSafeWithAdvice(%s, %s) is %s', (slug, advice, expected) => {
  expect(isGuideSafeWithAdvice(buildGuide({ slug }), advice)).toBe(expected);
});
