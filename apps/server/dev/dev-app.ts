import cors from 'cors';
import express, { type Express } from 'express';
import { createApp } from '../src/app';
import type { Services } from '../src/services';
import { standInIdentities } from './stand-in-identities';

/** The real app, with stand-ins for Google and Apple, and open to the browser preview. */
export function createDevApp(services: Services): Express {
  return express()
    .use(cors({ exposedHeaders: ['ETag'] }))
    .use(createApp({ ...services, identityProviders: standInIdentities }));
}
