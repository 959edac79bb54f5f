import { anyOf, everywhere } from './pattern';

export const FOOD = anyOf(`chicken turkey beef pork lamb ham duck steaks? sausages? bacon burgers?
  ribs brisket wings fish salmon cod prawns shrimp tofu eggs? rice pasta spaghetti noodles quinoa
  couscous lentils beans potato(?:es)? fries chips veg veggies vegetables broccoli carrots? peas corn
  sprouts asparagus parsnips onions? garlic mushrooms salad soup stew curry sauce gravy stuffing
  casserole dough bread sourdough rolls pizzas? pies? cakes? cookies brownies muffins batter naan
  lasagn[ae] mac(?:aroni)? (?:cole)?slaw cornbread chill?i meatballs meatloaf risotto tacos pancakes
  waffles biscuits broth dip salsa guac(?:amole)? spinach cauliflower squash zucchini cabbage yams
  hot-dogs hash-browns dumplings puddings? crumble tart dal polenta tenderloin`);

const INGREDIENT = anyOf('onions? garlic mushrooms dough batter');

/** The dish that a step's name speaks of: "potatoes", in "boil the new potatoes with garlic". */
export function dishOf(stepName: string): string | undefined {
  return stepName
    .match(everywhere(FOOD))
    ?.findLast((food) => !INGREDIENT.test(food))
    ?.toLowerCase();
}
