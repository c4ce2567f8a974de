/** The commands of the dev stack, shared by `npm run dev` and the end-to-end tests. */

export const PYTHON_BIN = 'server/.venv/bin';

export interface Ports {
  api: number;
  employerSite: number;
  embeddedForm: number;
  preview: number;
  website: number;
}

export function buildEnvironment(host: string, ports: Ports) {
  return {
    FLASK_APP: 'dev.server.wsgi',
    DEV_HOST: host,
    API_PORT: String(ports.api),
    API_URL: `http://${host}:${ports.api}`,
    EMPLOYER_SITE_PORT: String(ports.employerSite),
    EMPLOYER_SITE_URL: `http://${host}:${ports.employerSite}`,
    EMBEDDED_FORM_PORT: String(ports.embeddedForm),
    PREVIEW_PORT: String(ports.preview),
    PREVIEW_URL: `http://${host}:${ports.preview}`,
    WEBSITE_PORT: String(ports.website),
    WEBSITE_URL: `http://${host}:${ports.website}`,
  };
}

/** Shell commands; each reads the variables of `buildEnvironment`. */
export const COMMANDS = {
  prepareDatabase: [
    `${PYTHON_BIN}/python -m dev.server.databases create`,
    `${PYTHON_BIN}/python -m flask db upgrade`,
    `${PYTHON_BIN}/python -m dev.seed`,
  ].join(' && '),
  api: `${PYTHON_BIN}/python -m gunicorn --config server/gunicorn.conf.py --bind "$DEV_HOST:$API_PORT" --log-level warning --graceful-timeout 1 dev.server.wsgi:app`,
  worker: `${PYTHON_BIN}/python -m celery --quiet --app dev.server.wsgi:celery worker --beat --concurrency 2 --without-mingle --without-gossip --without-heartbeat`,
  employerSite:
    'node_modules/.bin/tsx dev/employer-site/main.ts --host "$DEV_HOST" --port "$EMPLOYER_SITE_PORT" --embed-port "$EMBEDDED_FORM_PORT"',
};
