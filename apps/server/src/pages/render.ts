import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { palettes, trackColorsOnLight } from '@meanwhile/design-tokens';
import Handlebars from 'handlebars';
import type { Itinerary } from './itinerary';

function readTemplate(file: string): string {
  return readFileSync(fileURLToPath(new URL(`templates/${file}`, import.meta.url)), 'utf8');
}

const handlebars = Handlebars.create();
handlebars.registerPartial('layout', readTemplate('layout.hbs'));
handlebars.registerPartial('styles', readTemplate('styles.css'));
handlebars.registerHelper('palettes', () => palettes);
handlebars.registerHelper(
  'trackColors',
  (color: string) => `--onDark: ${color}; --onLight: ${trackColorsOnLight[color] ?? color}`
);

export const renderItinerary = handlebars.compile<Itinerary & { linkId: string }>(
  readTemplate('itinerary.hbs')
);
export const renderInactiveLink = handlebars.compile<void>(readTemplate('inactive-link.hbs'));
export const renderPrivacy = handlebars.compile<{ contact: string; hasModel: boolean }>(
  readTemplate('privacy.hbs')
);
