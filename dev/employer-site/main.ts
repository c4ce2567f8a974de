import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { parseArgs } from 'node:util';
import express, { type Express } from 'express';
import { createAssetRoutes } from './routes/assetRoutes';
import { createControlRoutes } from './routes/controlRoutes';
import { createPostingRoutes } from './routes/postingRoutes';
import { SiteState } from './state';

async function listenOnPort(
  app: Express,
  host: string,
  port: string,
): Promise<string> {
  const server = app.listen(Number(port), host);
  await once(server, 'listening');
  return `http://${host}:${(server.address() as AddressInfo).port}`;
}

async function startSite(): Promise<void> {
  const { values: options } = parseArgs({
    options: {
      host: { type: 'string', default: '127.0.0.1' },
      port: { type: 'string', default: '8100' },
      'embed-port': { type: 'string', default: '8101' },
    },
  });
  const state = new SiteState();
  const app = express();
  app.use(await createAssetRoutes(), createControlRoutes(state));

  const embedUrl = await listenOnPort(app, options.host, options['embed-port']);
  app.use(
    '/:formType/:company/:postingId',
    createPostingRoutes(state, embedUrl),
  );
  const url = await listenOnPort(app, options.host, options.port);
  console.log(JSON.stringify({ url, embedUrl }));
}

startSite();
