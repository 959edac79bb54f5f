import { screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { createFakeServer, refusal } from '../../../../test/fake-server';
import { answerDialog, launchApp, press, settle, typeInto } from '../../../../test/launch-app';
import { TYPING_PAUSE_MS } from './use-settled-text';

const SEARCH = 'GET /import/search';

const step = (name: string, track: string, fields = {}) => {
  const timing = { durationSec: 600, variable: false, manualStart: false };
  return { key: name, name, track, ...timing, after: [], uses: [], ...fields };
};

const result = (title: string, fields = {}) => ({
  id: title.toLowerCase(),
  title,
  image: '/import/pictures/pasta.svg',
  source: 'Meanwhile catalogue',
  instructions: '1. Boil the pasta (10 min).\n2. Fry the bacon (8 to 12 min).',
  outline: {
    steps: [
      step('Boil the pasta', 'Pasta'),
      step('Fry the bacon', 'Sauce', { variable: true, minSec: 480, maxSec: 720 }),
    ],
  },
  notes: '• 400 g spaghetti',
  category: 'cooking',
  timing: 'together',
  totalSec: 600,
  ...fields,
});

const CATALOG = {
  meals: [result('Carbonara'), result('Lasagne', { notes: `${'• Salt\n'.repeat(9)}• Nutmeg` })],
  drinks: [result('Mojito')],
  recipes: [],
  protocols: [result('Miniprep', { category: 'lab' })],
};

const searchCatalog = ({ tab, q }) => ({
  results: CATALOG[tab].filter(({ id }) => id.includes(q)),
});

// A query reports its reply on a timer.
const awaitReply = () => settle(1);

async function openImport(reply: unknown = searchCatalog, options = {}) {
  const server = createFakeServer();
  server.on(SEARCH, reply);
  const app = await launchApp({ url: '/import', server, ...options });
  await awaitReply();
  return app;
}

async function searchMeals(query: string) {
  await typeInto('Search meals', query);
  await settle(TYPING_PAUSE_MS);
  await awaitReply();
}

async function convertCarbonara() {
  const app = await openImport();
  await press(/^Carbonara/);
  await press('Convert');
  return { ...app, draft: () => app.runtime.local.drafts.all()[0].schedule };
}

describe('searching', () => {
  test("a tab lists its entries, with their source and a picture from the app's server", async () => {
    const { services } = await openImport();

    await press('Drinks', 'tab');

    expect(screen.getByRole('button', { name: /^Mojito/ })).toHaveTextContent(
      /Meanwhile catalogue/
    );
    expect(screen.UNSAFE_getByType(Image).props.source).toBe(
      `${services.apiUrl}/import/pictures/pasta.svg`
    );
  });

  test('typing narrows the list', async () => {
    await openImport();

    await searchMeals('carb');

    expect(screen.getByText('Carbonara')).toBeVisible();
    expect(screen.queryByText('Lasagne')).toBeNull();
  });

  test('the server is asked only at a pause in typing', async () => {
    const { server } = await openImport();

    await typeInto('Search meals', 'c');
    await searchMeals('carb ');

    expect(server.received(SEARCH).map(({ q }) => q)).toEqual(['', 'carb']);
  });

  test('a search with no match says "Nothing found"', async () => {
    await openImport();

    await searchMeals('haggis');

    expect(screen.getByText('Nothing found')).toBeVisible();
  });

  test('a match under another tab is one tap away', async () => {
    await openImport();

    await searchMeals('mojito');
    await awaitReply();
    await press('See 1 in Drinks');

    expect(screen.getByText('Mojito')).toBeVisible();
  });

  test('a failing source says so until a retry works', async () => {
    const { server } = await openImport(refusal('internal'));
    expect(screen.getByText('Source unavailable, try again')).toBeVisible();

    server.on(SEARCH, searchCatalog);
    await press('Retry');

    expect(screen.getByText('Carbonara')).toBeVisible();
  });

  test('offline it needs a connection, and loads by itself once there is one', async () => {
    const { setOnline } = await openImport(searchCatalog, { online: false });
    expect(screen.getByText('Needs a connection')).toBeVisible();

    await setOnline(true);

    expect(screen.getByText('Carbonara')).toBeVisible();
  });
});

describe('the preview', () => {
  test('shows the ingredients, and each step with its length', async () => {
    await openImport();

    await press(/^Carbonara/);

    expect(screen.getByText('400 g spaghetti')).toBeVisible();
    expect(screen.getByText('Fry the bacon')).toBeVisible();
    expect(screen.getByText('8–12 min')).toBeVisible();
  });

  test('folds a long list of ingredients until it is asked for', async () => {
    await openImport();
    await press(/^Lasagne/);
    expect(screen.queryByText('Nutmeg')).toBeNull();

    await press('Show all');

    expect(screen.getByText('Nutmeg')).toBeVisible();
  });

  test("of a protocol says to check it against the lab's own", async () => {
    await openImport();

    await press('Protocols', 'tab');
    await press(/^Miniprep/);

    expect(screen.getByText(/against your lab's own/)).toBeVisible();
  });
});

describe('Convert', () => {
  test('opens a draft on one track, with its source and ingredients', async () => {
    const { draft, pathname } = await convertCarbonara();

    expect(pathname()).toBe(`/schedule/${draft().id}`);
    expect(draft()).toMatchObject({
      title: 'Carbonara',
      source: 'mealdb',
      sourceRef: 'carbonara',
      notes: '• 400 g spaghetti',
      tracks: [{ name: 'Main' }],
    });
  });

  test("gives a draft that splits into the entry's own tracks", async () => {
    const { draft } = await convertCarbonara();

    await press('Split into parallel tracks');

    expect(draft().tracks).toMatchObject([{ name: 'Pasta' }, { name: 'Sauce' }]);
  });

  test('leads back to the results if the draft is discarded', async () => {
    const { pathname } = await convertCarbonara();

    await press('Back');
    await answerDialog('Discard');

    expect(pathname()).toBe('/import');
  });
});
