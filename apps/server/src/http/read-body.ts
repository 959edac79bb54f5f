import { LIMITS } from '@meanwhile/core';
import express, { type RequestHandler } from 'express';
import { Refusal } from './refusal';

// Both leave room for the largest schedule, and for a run of it.
const MAX_BYTES = 2 * LIMITS.bytes;
const MAX_LIST_ITEMS = 30_000;

// Half a million empty steps fit in the bytes, and naming all their faults would take seconds.
const refuseLongLists: RequestHandler = ({ body }, _response, next) => {
  const unvisited: unknown[] = [body];
  let items = 0;
  while (unvisited.length > 0) {
    const value = unvisited.pop();
    if (typeof value !== 'object' || value === null) continue;
    if (Array.isArray(value)) items += value.length;
    if (items > MAX_LIST_ITEMS) {
      throw new Refusal('tooLarge', `A request may hold at most ${MAX_LIST_ITEMS} list items.`);
    }
    for (const child of Object.values(value)) unvisited.push(child);
  }
  next();
};

export function readBody(): RequestHandler[] {
  return [express.json({ limit: MAX_BYTES }), refuseLongLists];
}
