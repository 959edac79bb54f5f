import { IMPORT_TABS, importSearchQuerySchema, type ImportSearchReply } from '@meanwhile/contracts';
import { lookUp } from '@meanwhile/core';
import express, { type RequestHandler, Router } from 'express';
import { parseRequest } from '../http/parse-request';
import type { Services } from '../services';
import { importResult } from './import-result';
import { PICTURES_FOLDER } from './load-entries';
import { createSearch } from './search';

const PICTURES_PATH = '/import/pictures';

export function catalogRoutes(services: Services): Router {
  return Router().get('/import/search', searchTabs(services)).use(PICTURES_PATH, servePictures());
}

function searchTabs({ catalog }: Services): RequestHandler {
  const resultsById = new Map(
    catalog.map((entry) => [entry.id, importResult(entry, PICTURES_PATH)])
  );
  const searches = new Map(
    IMPORT_TABS.map((tab) => [tab, createSearch(catalog.filter(({ section }) => section === tab))])
  );

  return (request, response) => {
    const { tab, q } = parseRequest(importSearchQuerySchema, request.query);
    const search = lookUp(searches, tab);
    const results = search(q).map(({ id }) => lookUp(resultsById, id));
    // Nothing here is private, so a phone may keep a reply and check it by its ETag.
    response.set('Cache-Control', 'no-cache').json({ results } satisfies ImportSearchReply);
  };
}

function servePictures(): RequestHandler {
  return express.static(PICTURES_FOLDER, {
    redirect: false,
    setHeaders: (response) => {
      response.setHeader('Cache-Control', 'public, max-age=86400');
      response.setHeader('Cross-Origin-Resource-Policy', 'cross-origin');
    },
  });
}
