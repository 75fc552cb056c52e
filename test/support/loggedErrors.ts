let loggedErrors = [];

export function recordLoggedError(message, error) {
  loggedErrors.push(`${message}: ${error}`);
}

/** Asserts that an error matching `pattern` was logged, and exempts every such error. */
export function expectLoggedError(pattern) {
  expect(loggedErrors).toContainEqual(expect.stringMatching(pattern));
  loggedErrors = loggedErrors.filter((message) => !pattern.test(message));
}

export function assertNoUnexpectedErrors() {
  expect(loggedErrors.splice(0)).toEqual([]);
}
