/** A fake Jurisdiction portal. It speaks the protocol that the app assumes. */
import { randomUUID } from 'node:crypto';

import cors from 'cors';
import express from 'express';

import type { PortalCredentials } from '@/types/jurisdiction';

import { findDocument, listDocuments, renderFiles } from './documents';

/** The body of `PUT /control`. */
export interface PortalBehavior {
  /** `timeout` never answers, and `redirect` answers 307 with `redirectUrl`. */
  fault?: 'timeout' | 'unavailable' | 'malformed' | 'redirect';
  redirectUrl?: string;
  /** Replaces the accepted password. */
  password?: string;
}

/** The body of `GET /control`. */
export interface PortalStatistics {
  loginCount: number;
}

export function createPortal(login: PortalCredentials): express.Express {
  const tokens = new Set<string>();
  const filesById = new Map<string, Buffer[]>();
  let behavior: PortalBehavior = {};
  let loginCount = 0;

  const app = express().use(cors(), express.json());

  // Setting the behavior also expires every token and restarts the login count.
  app.put('/control', (request, response) => {
    behavior = request.body;
    tokens.clear();
    loginCount = 0;
    response.sendStatus(204);
  });
  app.get('/control', (_request, response) => {
    response.json({ loginCount } satisfies PortalStatistics);
  });

  app.use((_request, response, next) => {
    if (behavior.fault === 'unavailable') response.sendStatus(503);
    if (behavior.fault === 'malformed') response.send('<h1>Portal en mantenimiento</h1>');
    if (behavior.fault === 'redirect') response.redirect(307, behavior.redirectUrl ?? '/');
    if (behavior.fault === undefined) next();
  });

  app.post('/auth/login', ({ body }, response) => {
    loginCount += 1;
    const password = behavior.password ?? login.password;
    if (body.username !== login.username || body.password !== password) {
      response.sendStatus(401);
      return;
    }
    const token = randomUUID();
    tokens.add(`Bearer ${token}`);
    response.json({ token });
  });

  app.use((request, response, next) =>
    tokens.has(request.headers.authorization ?? '') ? next() : response.sendStatus(401),
  );

  app.post('/public-documents', ({ body }, response) => {
    const documents = listDocuments(String(body.designation));
    response.json(documents.map(({ id, type, name, issuedOn }) => ({ id, type, name, issuedOn })));
  });

  app.post('/public-documents/details', async ({ body, host }, response) => {
    const document = findDocument(String(body.id));
    if (document === undefined) {
      response.sendStatus(404);
      return;
    }
    const files = filesById.get(document.id) ?? (await renderFiles(document));
    filesById.set(document.id, files);
    response.json(
      files.map((_, index) => ({ url: `http://${host}/files/${document.id}/${index}` })),
    );
  });

  app.get('/files/:id/:index', ({ params }, response) => {
    const file = filesById.get(params.id)?.[Number(params.index)];
    response.status(file ? 200 : 404).send(file);
  });

  return app;
}
