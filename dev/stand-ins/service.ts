import { once } from 'node:events';
import { promisify } from 'node:util';

import express, { Router } from 'express';
import { createProxyMiddleware } from 'http-proxy-middleware';

import { createCorsHandler } from './cors';
import { createGeminiRouter } from './gemini';
import { createGoogleRouter } from './google';
import { createOpenMeteoRouter } from './open-meteo/router';
import { createOverridesRouter, Overrides } from './overrides';
import { createPublishersRouter } from './publishers/router';

export const LOOPBACK_HOST = '127.0.0.1';

export interface StandInOptions {
  port: number;
  /** The real server, which `/api` proxies to. */
  serverUrl: string;
  /** The epoch milliseconds at which the publishers' story cycle begins. */
  storyCycleEpoch: number;
  /** This machine's LAN address. When set, the service listens on every interface. */
  lanHost?: string;
  /** A static export of the browser preview, served at every other path. */
  previewDirectory?: string;
}

export interface StandInService {
  /** The origin for clients: the app, a browser, a test. */
  url: string;
  /** The origin for the server, which always runs on this machine. */
  loopbackUrl: string;
  overrides: Overrides;
  stop(): Promise<void>;
}

function createPreviewRouter(directory: string): Router {
  return Router()
    .use(express.static(directory, { dotfiles: 'allow' }))
    .get('/{*route}', (_request, response) => response.sendFile('index.html', { root: directory }));
}

/** Starts every stand-in, and the proxy to the real server, on one origin. */
export async function startStandInService(options: StandInOptions): Promise<StandInService> {
  const publicHost = options.lanHost ?? LOOPBACK_HOST;
  const url = `http://${publicHost}:${options.port}`;
  const overrides = new Overrides();

  const app = express()
    .use(createCorsHandler(['localhost', LOOPBACK_HOST, publicHost]))
    .use('/overrides', createOverridesRouter(overrides))
    .use(overrides.intercept)
    .use('/api', createProxyMiddleware({ target: options.serverUrl }))
    .use('/google', await createGoogleRouter())
    .use('/gemini', createGeminiRouter())
    .use('/open-meteo', createOpenMeteoRouter())
    .use(createPublishersRouter(url, options.storyCycleEpoch));
  if (options.previewDirectory) app.use(createPreviewRouter(options.previewDirectory));

  const server = app.listen(options.port, options.lanHost ? '0.0.0.0' : LOOPBACK_HOST);
  await once(server, 'listening');

  return {
    url,
    loopbackUrl: `http://${LOOPBACK_HOST}:${options.port}`,
    overrides,
    async stop() {
      const closed = promisify(server.close.bind(server))();
      server.closeAllConnections();
      await closed;
    },
  };
}
