import { screen } from '@testing-library/react-native';
import { getStringAsync } from 'expo-clipboard';
import { answerDialog, launchApp, press, typeInto } from '../../../../test/launch-app';

jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn() }));

const FIELD = 'Recipe, protocol or other steps';
const METHOD = '1. Whisk the eggs and milk.\n2. Fry for 2 minutes per side.';
const RECIPE = `Pancakes\nIngredients\n- 2 eggs\n- 300 ml milk\n${METHOD}`;

/** As a guest, offline: pasting needs no account and no connection. */
async function openPaste() {
  const app = await launchApp({ url: '/import', online: false });
  await press('Paste your own');
  return { ...app, draft: () => app.runtime.local.drafts.all()[0].schedule };
}

async function preview(text: string) {
  const app = await openPaste();
  await typeInto(FIELD, text);
  await press('Preview steps');
  return app;
}

test("Paste takes the clipboard's text", async () => {
  jest.mocked(getStringAsync).mockResolvedValue(RECIPE);
  await openPaste();

  await press('Paste');

  expect(screen.getByLabelText(FIELD)).toHaveProp('value', RECIPE);
});

test('Paste says so when the clipboard has no text', async () => {
  jest.mocked(getStringAsync).mockResolvedValue('');
  await openPaste();

  await press('Paste');

  expect(screen.getByRole('alert')).toHaveTextContent(/no text to paste/);
});

test('the preview marks only the lengths that are guesses', async () => {
  await preview(RECIPE);

  expect(screen.getByText('4 min')).toBeVisible();
  expect(screen.getAllByText('Guess')).toHaveLength(1);
});

test('Convert makes a draft with the title, category, ingredients and steps of the text', async () => {
  const { draft } = await preview(RECIPE);

  await press('Convert');

  expect(draft()).toMatchObject({
    title: 'Pancakes',
    category: 'cooking',
    notes: 'Ingredients\n• 2 eggs\n• 300 ml milk',
    steps: [{ name: 'Whisk the eggs and milk' }, { durationSec: 240 }],
  });
});

test('a text with no title is named after its category', async () => {
  const { draft } = await preview('Incubate for 10 min. Centrifuge for 2 min.');

  await press('Convert');

  expect(draft().title).toBe('My protocol');
});

test('a chosen title and category outlast a change to the text', async () => {
  const { draft } = await preview(RECIPE);
  await typeInto('Title', 'Pancake day');
  await press('Category: Cooking');
  await press('Event', 'menuitem');

  await press('Close');
  await typeInto(FIELD, METHOD);
  await press('Preview steps');
  await press('Convert');

  expect(draft()).toMatchObject({ title: 'Pancake day', category: 'event' });
});

test('the draft can be split by its wording', async () => {
  const { draft } = await preview('Boil the rice for 12 min. Meanwhile, fry the onions for 8 min.');
  await press('Convert');

  await press('Split into parallel tracks');

  expect(draft().tracks).toHaveLength(2);
});

test.each([
  ['only spaces', ' \n ', /Paste or type some steps/],
  ['no words', '1. 2. 3.', /no steps in this text/],
  ['too many characters', 'a'.repeat(50_001), /over 50,000 characters/],
  ['too many steps', 'Stir well.\n'.repeat(301), /over 300 steps/],
  ['too many ingredients', `Ingredients\n${'- 2 eggs\n'.repeat(2500)}`, /over 20,000 characters/],
])('a text with %s is refused in words, and kept whole', async (_fault, text, words) => {
  await preview(text);

  expect(screen.getByRole('alert')).toHaveTextContent(words);
  expect(screen.getByLabelText(FIELD)).toHaveProp('value', text);
});

test.each([
  ['Cancel', '/import/paste'],
  ['Discard', '/import'],
])('going back with text asks first, and %s leads to %s', async (answer, path) => {
  const { pathname } = await openPaste();
  await typeInto(FIELD, METHOD);

  await press('Back');
  await answerDialog(answer);

  expect(pathname()).toBe(path);
});

test('once the draft is saved, Back leads straight to the Library', async () => {
  const { pathname } = await preview(RECIPE);
  await press('Convert');

  await press('Save');
  await press('Back');

  expect(pathname()).toBe('/');
});
