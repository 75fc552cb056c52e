import { buildGuide, buildGuides } from '../support/builders';
import { createDevice } from '../support/FakeDevice';
import { expectLoggedError } from '../support/loggedErrors';
import { flushPromises, launchMemberStores, launchStores } from '../support/stores';

const guides = buildGuides(21);

let device;
let stores;

async function openGuides(openedGuides) {
  for (const { slug } of openedGuides) {
    await stores.guides.getState().openGuide(slug);
    await flushPromises();
  }
}

beforeEach(async () => {
  device = createDevice(...guides);
  stores = await launchMemberStores(device);
});

describe('opening a 21st guide', () => {
  test('keeps the latest 20', async () => {
    await openGuides(guides);

    const expectedKeys = guides.slice(1).map((guide) => `guide:${guide.slug}`);
    expect(
      [...device.keyValueStorage.values.keys()].filter((key) => key.startsWith('guide:')),
    ).toEqual(expectedKeys);
  });

  test("deletes the oldest guide's images", async () => {
    await openGuides(guides);

    expect(device.imageStorage.countStepImages('guide-0')).toBe(0);
  });

  test("keeps the oldest guide's images if it is saved", async () => {
    stores.memberGuides
      .getState()
      .saveGuide({ guide: guides[0], organisation: guides[0].organisation });

    await openGuides(guides);

    expect(device.imageStorage.countStepImages('guide-0')).toBe(6);
  });

  test('evicts nothing if it fails', async () => {
    await openGuides(guides.slice(0, 20));
    device.network.setOnline(false);

    await openGuides([guides[20]]);

    expect(device.imageStorage.countStepImages('guide-0')).toBe(6);
  });
});

describe('a later launch', () => {
  beforeEach(async () => {
    await openGuides([guides[0]]);
    device.network.requests = [];
    device.imageStorage.downloadCount = 0;
  });

  test.each(['GET /catalogue', 'GET /guides'])(
    'only revalidates an unchanged %s',
    async (route) => {
      stores = await launchStores(device);

      await openGuides([guides[0]]);

      expect(device.network.listRequests(route)).toMatchObject([{ responseStatus: 304 }]);
    },
  );

  test('downloads no image again', async () => {
    stores = await launchStores(device);

    await openGuides([guides[0]]);

    expect(device.imageStorage.downloadCount).toBe(0);
  });

  test('replaces the images of an edited guide', async () => {
    device.server.guides[0] = buildGuide({
      slug: 'guide-0',
      updatedAt: '2027-02-02T00:00:00Z',
      step: { imageUrl: '/media/new.webp' },
    });

    await launchStores(device);

    expect([...device.imageStorage.fileNames]).toEqual(['banking.webp', 'logo.webp', 'new.webp']);
  });
});

test("an opened guide's images do not wait for a slow background download", async () => {
  device.network.delayResponses('GET /guides/guide-5', 5_000);
  stores.memberGuides
    .getState()
    .saveGuide({ guide: guides[5], organisation: guides[5].organisation });
  await flushPromises();

  await openGuides([guides[0]]);

  expect(device.imageStorage.countStepImages('guide-0')).toBe(6);
});

test('a corrupt index evicts nothing', async () => {
  await openGuides([guides[0]]);
  device.keyValueStorage.values.set('guideCache', '{');
  device.network.setOnline(false);
  stores = await launchStores(device);

  await openGuides([guides[0]]);

  expect(device.imageStorage.countStepImages('guide-0')).toBe(6);
  expectLoggedError(/key guideCache is corrupt/);
});
