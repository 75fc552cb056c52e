import { readUrgentQueries } from '../../../benchmarks/queries';
import { findUrgentAdvice } from '../../../src/utils/search/urgentAdvice';

test('gives the expected advice for at least 85% of held-out urgent queries', () => {
  const queries = readUrgentQueries().filter(({ expectedAdvice }) => expectedAdvice);

  const hits = queries.filter(
    ({ text, expectedAdvice }) => findUrgentAdvice(text) === expectedAdvice,
  );

  expect(hits.length / queries.length).toBeGreaterThanOrEqual(0.85);
});

test('gives advice for at most 10% of held-out harmless queries', () => {
  const queries = readUrgentQueries().filter(({ expectedAdvice }) => !expectedAdvice);

  const falsePositives = queries.filter(({ text }) => findUrgentAdvice(text));

  expect(falsePositives.length / queries.length).toBeLessThanOrEqual(0.1);
});
