import { html } from '../../scripts/illustrations/templates/html';

test('escapes interpolated strings', () => {
  expect(html`${'<b>"Pay & Park"'}`.source).toBe('&#60;b&#62;&#34;Pay &#38; Park&#34;');
});

test('does not escape nested markup', () => {
  expect(html`<p>${html`<b>Pay</b>`}</p>`.source).toBe('<p><b>Pay</b></p>');
});

test('joins arrays without a separator', () => {
  expect(html`${['a', ['b', 'c']]}`.source).toBe('abc');
});

test('omits false and nullish values but keeps zero', () => {
  expect(html`${[false, null, undefined, 0]}`.source).toBe('0');
});
