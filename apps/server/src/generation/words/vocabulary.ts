import { anyOf, pattern } from './pattern';

/** Words that say nothing about what is to be done. */
export const FILLER = anyOf(`
  a an the some any my our your his her their its it them they that this those these there here
  i im id ill ive we were weve us me you he she and or but so also too plus with without of for to
  in on at by from into onto as up out is are was be been am will would should can could must shall
  have has had got get getting do does doing go going gonna want wants wanna need needs like please
  pls thanks thank hi hey hello ok okay lets just only all both each every everything else other
  then first make makes making made cook cooking prepare preparing plan planning schedule timeline
  timer timings timing time help create build give show how what whats when work ready done serve served
  serving having today tonight tomorrow now morning afternoon evening night day weekend weeknight
  monday tuesday wednesday thursday friday saturday sunday quick easy simple nice good big small
  little basic classic standard usual typical traditional proper homemade fresh whole full few
  couple something thing things stuff maybe about around scratch home table people friends family
  guests kids routine session protocol recipe using use total together sharp not no`);

/** Verbs that say to do a thing without saying how: "make" a curry, "run" a gel. */
export const LOOSE_VERB = anyOf('make cook do prepare run serve have host throw perform');

const HEATING = `bake roast boil simmer fry saute sauté sear steam grill broil braise poach toast
  parboil blanch smoke brown caramelise caramelize reheat microwave barbecue`;

export const KITCHEN_VERBS = `${HEATING} preheat chop dice slice peel mince grate knead proof prove
  rise whisk whip beat marinate season baste glaze frost mash drain carve garnish brew steep brine
  defrost flip stir toss cook autolyse ferment`;

export const LAB_VERBS = `incubate centrifuge vortex pipette lyse elute resuspend digest ligate
  denature anneal aliquot dilute permeabilise permeabilize destain sonicate transfect trypsinise
  trypsinize inoculate autoclave equilibrate quench titrate aspirate neutralise neutralize reflux
  split passage seed treat induce extract purify quantify`;

export const HOUSE_VERBS = `vacuum hoover mop sweep dust tidy iron scrub declutter mow rake weed sand
  prime paint varnish shower shave dress study revise commute pack unpack remake polish organi[sz]e
  disinfect descale prune mulch shovel caulk wax`;

const GENERAL_VERBS = `add apply arrange assemble bathe blend block bring brush build call change
  check chill clean clear coat collect combine cool cover cut cycle decorate develop dissolve divide
  drink drive drop dry eat edit empty extend feed fill filter fix fold freeze grind hang harvest heat
  hold image install jog label lay leave let load make measure meditate melt mix mount move pick
  place plate pour practice practise prep prepare press print put read record reduce refrigerate
  rehearse relax remove rest review ride rinse roll row run scan serve set shake shape shop sit sleep
  soak sort spin spread sprint stain stand strain stretch swim take tape test thaw transfer trim turn
  strip return unload wait walk warm wash watch water weigh wipe wrap write`;

export const VERB = anyOf(KITCHEN_VERBS, LAB_VERBS, HOUSE_VERBS, GENERAL_VERBS);
export const HEATING_VERB = anyOf(HEATING, 'cook');

export const EXERCISE = anyOf(`squats? lunges? push-ups? press-ups? pull-ups? chin-ups? sit-ups?
  planks? burpees? crunch(?:es)? jumping-jacks? star-jumps? mountain-climbers? high-knees deadlifts?
  bench-press curls? dips rows swings thrusters? wall-sits? box-jumps? leg-raises? calf-raises?
  glute-bridges? rdls? ohp (?:overhead|shoulder|leg|chest)-press (?:lat-)?pull-downs? hip-thrusts? sprints? jump-rope skipping`);

/** With no figure beside it, this is a whole outing and no single exercise. */
export const SPORT = pattern`^${anyOf('swim bike cycle ride run row')}$`;

export const EVENT_SLOT = anyOf(`doors registration welcome intros? introductions keynote talks?
  panel q&a speech(?:es)? toasts ceremony reception networking workshop presentations? demos?
  sound-check opener headliner changeover encore intermission awards raffle photos first-dance
  dancing games presents icebreaker discussion wrap-up closing`);

/** People who are hired for an event, and work without waiting for each other. */
export const CREW = anyOf('caterers? catering dj band florist photographer crew volunteers movers');

/** What is done before an event opens. */
export const SETTING_UP =
  anyOf(`(?:sets?|put)-(?:up|out) setting-up decorat(?:e|ing|ions) load-in rehearsal buffer
  (?:sound|tech|mic|av)-check prep
  food-arrives costumes? hair make-up dress(?:ed)? first-look clean tidy make buy bake cook pick-up balloons shower price chill`);

export const COMPANION = anyOf(`wife husband partner boyfriend girlfriend room-mate flat-mate friend
  mum mom mother dad father sister brother son daughter in-laws parents colleague lab-mate`);

export const PREHEAT = /^preheat/i;
export const WARM_UP = anyOf('warm-ups? initial');
export const WIND_DOWN = anyOf(
  'cool-down warm-down stretch(?:es|ing)? final finish(?:er|ing)? long(?:er)?-break'
);

export const REST = anyOf(`rests? resting breaks? off recover recovery pause breather transitions?
  changeovers? gaps? buffer half-time`);

/** The easier half of an interval. */
export const EASY_SPELL = pattern`${REST}|${anyOf('walk(?:ing)? jog(?:ging)? easy slow light')}`;

/** A word that a step's name is likely to begin with. */
export const ACTIVITY = pattern`${WARM_UP}|${WIND_DOWN}|${VERB}|${EXERCISE}|${EVENT_SLOT}|${anyOf(
  'work breaks? groceries trash bins breakfast lunch dinner dishes laundry homework emails? get teeth bath'
)}`;

export const MEAL = anyOf('breakfast brunch lunch dinner supper meal feast menu');

export const FEAST = anyOf(
  'thanksgiving christmas xmas easter sunday-roast sunday-lunch roast-dinner'
);

export const CUISINE = anyOf(
  'italian mexican indian chinese thai japanese greek spanish mediterranean asian bbq barbecue'
);

/** Beside a time of day, these make it the time to be finished by. */
export const DEADLINE =
  anyOf(`ready done finish(?:es|ed|ing)? end(?:s|ing)? leave leaving out-the-door
  out-of lights-out bed asleep be-at school bus train flight curfew`);

/** The moment at which the thing itself begins. */
export const KICK_OFF = anyOf('kick-off tip-off face-off curtain');
export const EXACTLY = /exactly/i;
export const ARRIVAL = anyOf('arrives? arriving coming comes? gets?-(?:here|home)');

/** Begins a step that needs all that went before it. */
export const GATHERING = pattern`^${anyOf(
  'serve serving plate plating assemble combine layer toss eat dish-up leave all'
)}|${anyOf('together everything both everyone')}`;
