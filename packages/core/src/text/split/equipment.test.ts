import { newId } from '../../../test';
import { outlineOf } from '../../outline';
import type { Category } from '../../schedule';
import { scheduleFromText } from '../schedule-from-text';
import { splitIntoTracks } from './split-into-tracks';

/** What the text's last step needs. */
function needs(text: string, category: Category = 'cooking') {
  const instructions = `Get ready. ${text}`;
  const draft = scheduleFromText({ title: 'Job', category, instructions }, newId);
  const last = outlineOf(splitIntoTracks(draft, newId)).steps.at(-1);
  return last?.uses.map(({ resource, setting }) =>
    setting ? `${resource} at ${setting}` : resource
  );
}

test.each([
  '180 °C',
  '180C',
  '175℃',
  '350°F',
  '350 degrees',
  'gas mark 4',
  '160C fan/180C',
  '180C/fan 160C/gas 4',
])('an oven at "%s" is set to 180 °C', (temperature) => {
  expect(needs(`Bake at ${temperature} for 30 min.`)).toEqual(['Oven at 180 °C']);
});

test('a bake takes the temperature that the oven was last given', () => {
  expect(needs('Heat the oven to 220C. Turn the oven down to 160C. Bake 1 hour.')).toEqual([
    'Oven at 160 °C',
  ]);
});

test("the temperature inside the meat is not the oven's", () => {
  expect(needs('Heat the oven to 400F. Roast until it reads 165F.')).toEqual(['Oven at 200 °C']);
});

test('a dish that went into the oven goes on cooking there', () => {
  expect(needs('Put it in the oven. Cook for 10 min.')).toEqual(['Oven']);
});

test.each([
  ['Chop the leeks.', ['Hands']],
  ['Add the rest of the flour.', ['Hands']],
  ['Carve the roast.', ['Hands']],
  ['Tip into an oven dish.', ['Hands']],
  ['Fry the leeks 5 min.', ['Hands', 'Burner']],
  ['Simmer 10 min, stirring constantly.', ['Hands', 'Burner']],
  ['Simmer in a Dutch oven for 10 min.', ['Burner']],
  ['Microwave 2 min.', ['Microwave']],
  ['Air fry 25 min.', ['Air fryer']],
  ['Cook on low for 6 hours.', ['Slow cooker']],
  ['Cut a vent for steam.', ['Hands']],
  ['Leave to cool.', []],
])('in a kitchen, "%s" needs %j', (text, expected) => {
  expect(needs(text)).toEqual(expected);
});

test.each([
  ['Spin 10 min at 4°C.', ['Centrifuge at 4 °C']],
  ['Pellet by centrifugation for 5 min.', ['Centrifuge']],
  ['Move the spin column to a centrifuge tube.', ['Hands']],
  ['Incubate in a thermal cycler for 15 min.', ['Thermocycler']],
  ['Thaw in a 37 °C water bath.', ['Water bath at 37 °C']],
  ['Boil the samples 5 min.', []],
])('in a lab, "%s" needs %j', (text, expected) => {
  expect(needs(text, 'lab')).toEqual(expected);
});

test('a protocol with no category is known by its words', () => {
  expect(needs('Add 5 µl of buffer. Spin 1 min.', 'other')).toEqual(['Centrifuge']);
});
