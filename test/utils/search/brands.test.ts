import serverBrands from '../../../server/assistant/matcher/brands.json';
import appBrands from '../../../src/utils/search/brands.generated.json';

test("the app's brands.json equals the server's", () => {
  expect(appBrands).toEqual(serverBrands);
});
