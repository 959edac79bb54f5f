/** Enough of a word to match its other forms: bake, bakes, baked and baking are all "bak". */
export function stem(word: string): string {
  return word
    .replace(/(?<=..)ie[sd]?$|(?<=ll)i$/, 'y')
    .replace(/(?<=.[^s])s$/, '')
    .replace(/(?<=...)(ing|ed|(?<=ris)en)$/, '')
    .replace(/(?<=...)e$|(?<=....[st])ion$/, '')
    .replace(/(?<=..)([a-z])\1$/, '$1');
}

/** Unlike a stem, a real word that can be shown: "batches" is "batch". */
export function singular(noun: string): string {
  return noun
    .replace(/people$/i, 'person')
    .replace(/\bmice$/i, 'mouse')
    .replace(/(?<=hal|loa|shel)ves$/i, 'f')
    .replace(/(?<!\b[lpt]|brown|cook|mov|smooth|vegg)ies$/i, 'y')
    .replace(/(?<=sh|ch|ss|x|[gt]o)es$|(?<!s)s$/i, '');
}
