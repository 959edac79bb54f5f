const dark = {
  groundTop: '#05060f',
  groundBottom: '#0d1020',
  /** Translucent, over the ground or a panel. */
  card: '#ffffff0d',
  /** Fields, tracks of controls and quiet buttons. */
  well: '#ffffff14',
  /** Opaque: sheets, dialogs, toasts and whatever covers scrolling content. */
  panel: '#151a2e',
  scrim: '#000000a6',
  line: '#ffffff1f',
  ink: '#f8fafc',
  muted: '#aab6c8',
  primary: '#60a5fa',
  primarySoft: '#60a5fa21',
  /** A step that is ready or overdue. */
  attention: '#fbbf24',
  attentionSoft: '#fbbf241f',
  done: '#34d399',
  doneSoft: '#34d3991f',
  danger: '#f87171',
  dangerSoft: '#f871711a',
  /** Text on a primary, attention, done, danger or track colour. */
  onAccent: '#05060f',
};

export type Palette = typeof dark;

const light: Palette = {
  groundTop: '#f8fafd',
  groundBottom: '#eaeff8',
  card: '#ffffffd9',
  well: '#0f172a0f',
  panel: '#f9fbfe',
  scrim: '#0f172a73',
  line: '#0f172a1f',
  ink: '#0f172a',
  muted: '#4b5870',
  primary: '#1d4ed8',
  primarySoft: '#1d4ed817',
  attention: '#934a07',
  attentionSoft: '#fbbf2433',
  done: '#046c4e',
  doneSoft: '#34d39926',
  danger: '#b91c1c',
  dangerSoft: '#b91c1c12',
  onAccent: '#ffffff',
};

export const palettes = { dark, light };

/** A schedule stores the track colours of the dark theme. These stand for them in the light one. */
export const trackColorsOnLight: Record<string, string> = {
  '#60a5fa': '#2563eb',
  '#34d399': '#047857',
  '#fbbf24': '#b45309',
  '#f87171': '#dc2626',
  '#a78bfa': '#7c3aed',
  '#22d3ee': '#0e7490',
  '#f472b6': '#c0268f',
  '#a3e635': '#5a7a0b',
};
