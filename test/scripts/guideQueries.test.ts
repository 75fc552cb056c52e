import { loadCommittedGuides } from './committedGuides';

const MIN_EXAMPLE_QUERIES_PER_TITLE = 35;

const guides = loadCommittedGuides();
const titles = [...new Set(guides.map((guide) => guide.title))];

function findDuplicates(queries: string[]): string[] {
  const lowerCaseQueries = queries.map((query) => query.toLowerCase());
  return lowerCaseQueries.filter((query, index) => lowerCaseQueries.indexOf(query) !== index);
}

// Ask pools the queries of all guides that have the same title.
describe.each(titles)('%s', (title) => {
  const titleGuides = guides.filter((guide) => guide.title === title);
  const examples = titleGuides.flatMap((guide) => guide.exampleQueries);
  const counterexamples = titleGuides.flatMap((guide) => guide.counterexampleQueries);

  test(`has at least ${MIN_EXAMPLE_QUERIES_PER_TITLE} example queries`, () => {
    expect(examples.length).toBeGreaterThanOrEqual(MIN_EXAMPLE_QUERIES_PER_TITLE);
  });

  test('repeats no example or counterexample query', () => {
    expect(findDuplicates([...examples, ...counterexamples])).toEqual([]);
  });
});
