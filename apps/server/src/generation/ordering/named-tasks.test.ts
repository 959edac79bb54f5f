import { draftOf } from '../../../test/drafts';

test.each([
  [
    'its verb',
    'first coat 1 h, dry 4 h, second coat 1 h. Sweep 45 min while the first coat dries',
    'Dry',
  ],
  ['eating', 'breakfast 20 min, get dressed 10 min, sweep 10 min while they eat', 'Breakfast'],
  ['waiting', 'wax 20 min, let it haze 15 min, sweep 18 min while waiting', 'haze'],
  [
    'what was set up',
    'PCR setup 20 min, thermocycler 2 h. While the PCR is running, sweep 10 min',
    'Thermocycler',
  ],
  [
    '"it", which never points ahead',
    "mix 20 min, thermocycler 2 h. While it's running, sweep 10 min. Then run the gel 40 min",
    'Thermocycler',
  ],
])('"while" finds a step by %s', async (_sign, prompt, host) => {
  const { step } = await draftOf(prompt);

  expect(step('Sweep').start).toBe(step(host).start);
});
