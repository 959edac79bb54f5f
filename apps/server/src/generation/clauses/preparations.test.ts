import { draftOf } from '../../../test/drafts';

test.each([
  [
    '"before that" puts its whole sentence first',
    'load 2 h. Before that pack 1 h and sweep 10 min. drive 40 min',
    'Pack 0-60, Sweep 60-70, Load 70-190, Drive 190-230',
  ],
  [
    'setting up that is said last is done before the occasion',
    'Party: games at 8pm for 1 h. I need to decorate 20 min',
    'Decorate 0-20, Games 20-80',
  ],
  [
    'dough is made before it is baked',
    'bake 12 min. The dough takes 15 min',
    'Dough 0-15, Bake 15-27',
  ],
  [
    "setting up takes nothing from a party's hours",
    'party 2-3pm: games, pizza, cake. 30 min to decorate before',
    'Decorate 0-30, Games 30-50, Pizza 50-70, Cake 70-90',
  ],
])('%s', async (_behaviour, prompt, timeline) => {
  expect((await draftOf(prompt)).timeline).toBe(timeline);
});
