// Core compiles without DOM or Node types. Hermes and Node both have this one global.
declare class TextEncoder {
  encode(text: string): Uint8Array;
}
