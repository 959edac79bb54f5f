import { draftOf } from '../../../test/drafts';

async function dishesOf(prompt: string) {
  return (await draftOf(prompt)).tracks.filter((track) => track !== 'Oven');
}

test.each([
  ['misspellings are forgiven', 'chiken fajitas and piza', ['Chicken fajitas', 'Margherita pizza']],
  ['other names are known', 'spag bol with slaw', ['Spaghetti bolognese', 'Coleslaw']],
  [
    '"and" within a name does not part it',
    'mac and cheese and peas',
    ['Macaroni cheese', 'Buttered peas'],
  ],
  [
    'a loose word means what goes with the main',
    'roast lamb and potatoes',
    ['Roast leg of lamb', 'Roast potatoes'],
  ],
  ['a diet picks among namesakes', 'vegan curry and rice', ['Chickpea curry', 'Steamed rice']],
  [
    'sides are chosen to go with the main',
    'roast lamb with two sides',
    ['Roast leg of lamb', 'Roast potatoes', 'Buttered peas'],
  ],
  [
    'an excluded side is not chosen',
    'roast lamb with a side, no potatoes',
    ['Roast leg of lamb', 'Buttered peas'],
  ],
  [
    'pasta beside a main is plain',
    'chicken parm with spaghetti',
    ['Chicken Parmesan', 'Plain pasta'],
  ],
  ['a list of allergens names no dishes', 'steak, no nuts, dairy or eggs', ['Pan-seared steak']],
  ['"and" parts what would otherwise be one name', 'turkey and gravy', ['Roast turkey', 'Gravy']],
  ['a list of plurals needs no commas', 'burgers hot dogs', ['Cheeseburgers', 'Hot dogs']],
  ['another meat makes another dish', 'lamb tacos and rice', ['Steamed rice']],
  ['not all rolls are bread', 'spring rolls and rice', ['Steamed rice']],
  [
    'a verb is no dish',
    'toast the nuts, make risotto and peas',
    ['Kitchen', 'Mushroom risotto', 'Buttered peas'],
  ],
  ['a heading adds no second main', 'Sunday roast: beef and peas', ['Roast beef', 'Buttered peas']],
])('%s', async (_behaviour, prompt, dishes) => {
  expect(await dishesOf(prompt)).toEqual(dishes);
});

test('three courses are three dishes', async () => {
  expect(await dishesOf('a three-course Italian dinner')).toHaveLength(3);
});

test('a dish that the catalogue lacks is reported, and no other stands in for it', async () => {
  const { tracks, unrecognised } = await draftOf('lamb tagine with rice');

  expect(tracks).toEqual(['Steamed rice']);
  expect(unrecognised).toEqual(['lamb tagine']);
});

test.each([
  ['roast lamb with two sides', 'Chose roast potatoes and buttered peas.'],
  ['miso salmon tonight', 'Took "miso salmon tonight" as baked salmon.'],
  ['vegetarian lasagne', 'The recipe for lasagne is not vegetarian.'],
  ['risotto for 12', "Quantities aren't scaled to 12: the notes say what each recipe makes."],
])('"%s" owns up: %s', async (prompt, assumption) => {
  expect((await draftOf(prompt)).assumptions).toContain(assumption);
});

test.each([
  ["dad's 60th birthday party", 'House party'],
  ['a party for kids', "Children's birthday party"],
])('"%s" suits its guests', async (prompt, title) => {
  expect((await draftOf(prompt)).schedule.title).toBe(title);
});

test('a slow dish of the right cuisine beats a quick one of another', async () => {
  const { tracks } = await draftOf('a three-course Italian dinner');

  expect(tracks).toContain('Tiramisu');
});
