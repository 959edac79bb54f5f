import { createHmac } from 'node:crypto';
import type { Settings } from './settings';

/** For storing what a plain hash wouldn't hide, because every candidate can be tried. */
export function hmac({ APP_SECRET }: Settings, text: string): string {
  return createHmac('sha256', APP_SECRET).update(text).digest('hex');
}
