import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';
import { build } from 'esbuild';
import express, { Router } from 'express';
import cities from './cities.json';

const SITE_DIRECTORY = path.dirname(__dirname);
const LOOKUP_LATENCY_MS = 200;

/** Returns `query` itself when no city matches, so that anyone can complete the form. */
function suggestCities(query: string): string[] {
  const name = query.split(',')[0].trim().toLowerCase();
  const matches = cities.filter(city => city.toLowerCase().startsWith(name));
  return matches.length > 0 ? matches : [query];
}

/** The scripts, styles and look-ups that the pages load. */
export async function createAssetRoutes(): Promise<Router> {
  const { outputFiles } = await build({
    absWorkingDir: SITE_DIRECTORY,
    entryPoints: ['client/scripts/*'],
    outdir: 'assets',
    bundle: true,
    minify: true,
    write: false,
  });

  const router = Router();
  for (const file of outputFiles) {
    router.get(`/_assets/${path.basename(file.path)}`, (_request, response) =>
      response.type('js').send(file.text),
    );
  }
  router.use('/_assets', express.static(path.join(SITE_DIRECTORY, 'public')));

  router.get('/_cities', async (request, response) => {
    await delay(LOOKUP_LATENCY_MS);
    response.json(suggestCities(String(request.query.query)));
  });
  router.get('/_parsed-resume', async (_request, response) => {
    await delay(LOOKUP_LATENCY_MS);
    response.json({ first_name: 'Curriculum', last_name: 'Vitae' });
  });
  return router;
}
