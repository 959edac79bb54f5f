const ENTITIES = new Map(
  Object.entries({
    nbsp: ' ',
    ensp: ' ',
    emsp: ' ',
    micro: 'µ',
    times: '×',
    ndash: '-',
    '#39': "'",
    amp: '&',
    deg: '°',
    lt: '<',
    gt: '>',
    quot: '"',
    frac12: '½',
  })
);

/** Each pattern's repeats are bounded, so that a long run of one character costs linear time. */
const REPLACEMENTS: [RegExp, string][] = [
  [/\r\n?|[\v\f\u0085\u2028\u2029]/g, '\n'],
  // Byte-order marks, zero-width spaces, soft hyphens, control codes and broken surrogate pairs
  [/(?![\n\t -~\u200d])[\p{Cc}\p{Cf}\p{Cs}]/gu, ''],
  [/[^\S\n ]/g, ' '],
  [/(?<=[a-z])—(?=[a-z])/gi, ' - '],
  [/[‐‑‒–—−]/g, '-'],
  [/[‘’]/g, "'"],
  [/[“”]/g, '"'],
  // HTML
  [/<(?:h\d|summary)>/gi, '\n# '],
  [/<(?:br ?\/?|\/?(?:p|li|ol|ul|div|h\d|details|summary)(?: [^<>]{0,500})?)>/gi, '\n'],
  [/<\/?(?:a|b|i|u|em|ins|strong|span|sub|sup|img)(?: [^<>]{0,500})?>/gi, ''],
  // Markdown links and images
  [/!?\[([^[\]\n]{0,200})\]\([^()\n]{0,500}\)/g, '$1'],
  [/ {2,}/g, ' '],
];

/** The same text however it was saved or copied: plain spaces, dashes, quotes and line ends. */
export function cleanText(text: string): string {
  return REPLACEMENTS.reduce((result, [pattern, plain]) => result.replace(pattern, plain), text)
    .replace(/&(#?\w{2,6});/g, (entity, name: string) => ENTITIES.get(name) ?? entity)
    .normalize();
}
