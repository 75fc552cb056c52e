import { findUrgentAdvice } from '../../src/utils/urgentAdvice';

test.each([
  ['My chest feels tight', 'medical'],
  ['my husband can’t breathe', 'medical'],
  ['she has fallen and cannot get up', 'medical'],
  ['his face is drooping', 'medical'],
  ['I have taken too many tablets', 'medical'],
  ['shortness of breath', 'medical'],
  ['I think I am being scammed', 'scam'],
  ['I gave away my PIN', 'scam'],
  ['I feel suicidal', 'suicide'],
  ["I don't want to live", 'suicide'],
  ['the bank rang and said to transfer my savings', 'scam'],
  ['a man is asking for my code', 'scam'],
  ['put it in a safe account', 'scam'],
])('"%s" gets %s advice', (query, expectedKind) => {
  expect(findUrgentAdvice(query)).toEqual([expectedKind]);
});

test.each([
  'I want to see a doctor',
  'bus to Manchester is a pain',
  'chest x-ray results',
  'I forgot my PIN',
  'move my appointment',
])('"%s" gets no advice', (query) => {
  expect(findUrgentAdvice(query)).toEqual([]);
});
