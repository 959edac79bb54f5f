const DEGREE_MARK = / ?(?:[°º˚⁰]|deg(?:rees?)?\b\.?)/g;
const WITH_SCALE = /(?<![\d.])(\d{1,3})(?:° ?| ?)(c|f)(?:elsius|entigrade|ahrenheit)?\b/g;
const WITHOUT_SCALE = /\d{3}(?=°)|(?<=\b(?:to|at) )\d{3}\b(?![,.]\d| ?(?:[x×]|g\b|rpm|nm))/;
const FOR_A_FAN = /\d{3}°? ?[cf]? fan\b(?! \d)|\bfan \d{3}°? ?[cf]?\b/;

const GAS_MARK = /\bgas (?:mark )?([1-9])\b/;
const GAS_MARKS_CELSIUS = [140, 150, 160, 180, 190, 200, 220, 230, 240];
/** Below this, "2 c" is cups and "74 °C" is the inside of a chicken. */
const COOLEST_OVEN_CELSIUS = 90;
/** No kitchen oven gets hotter, so a higher figure with no scale is in Fahrenheit. */
const HOTTEST_OVEN_CELSIUS = 260;

/** The first temperature in a lower-case sentence, as a setting: "37 °C". */
export function temperatureIn(sentence: string): string | undefined {
  const [celsius] = statedCelsius(withPlainDegrees(sentence));
  return celsius === undefined ? undefined : `${Math.round(celsius)} °C`;
}

/** To the nearest ten, so that dishes at 350 °F, 175 °C and gas mark 4 can share an oven. */
export function ovenTemperatureIn(sentence: string): string | undefined {
  const text = withPlainDegrees(sentence);
  const celsius = ovenCelsius(text.replace(FOR_A_FAN, '')) ?? ovenCelsius(text);
  return celsius === undefined ? undefined : `${Math.round(celsius / 10) * 10} °C`;
}

function ovenCelsius(text: string): number | undefined {
  const stated = statedCelsius(text);
  if (stated.length > 0) return stated.find((celsius) => celsius >= COOLEST_OVEN_CELSIUS);
  const [, gasMark] = GAS_MARK.exec(text) ?? [];
  if (gasMark) return GAS_MARKS_CELSIUS[Number(gasMark) - 1];
  const [beforeUntil = ''] = text.split('until', 1);
  const [figure] = WITHOUT_SCALE.exec(beforeUntil) ?? [];
  if (!figure) return undefined;
  return Number(figure) > HOTTEST_OVEN_CELSIUS ? fromFahrenheit(Number(figure)) : Number(figure);
}

function withPlainDegrees(sentence: string): string {
  return sentence.replaceAll('℃', '°c').replaceAll('℉', '°f').replace(DEGREE_MARK, '°');
}

function statedCelsius(text: string): number[] {
  return Array.from(text.matchAll(WITH_SCALE), ([, figure, scale]) =>
    scale === 'f' ? fromFahrenheit(Number(figure)) : Number(figure)
  );
}

function fromFahrenheit(degrees: number): number {
  return ((degrees - 32) * 5) / 9;
}
