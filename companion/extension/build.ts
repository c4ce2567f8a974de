import { buildSync } from 'esbuild';
import { cpSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { version } from '../../package.json';
import { parseOrigin } from '../../src/fillSession/origins';
import manifest from './manifest.json';
import { buildThemeCss } from '../themeCss';

const { outdir: outputDirectory } = parseArgs({
  options: {
    outdir: { type: 'string', default: path.join(__dirname, 'dist') },
  },
}).values;

const apiUrl = process.env.API_URL ?? '';
const apiOrigin = parseOrigin(apiUrl);
if (!apiOrigin) {
  console.error(
    `API_URL must be the server's http or https address, but is "${apiUrl}".`,
  );
  process.exit(1);
}

buildSync({
  absWorkingDir: __dirname,
  entryPoints: {
    background: 'src/background/main.ts',
    content: 'src/content.ts',
    popup: 'src/popup/main.tsx',
  },
  outdir: path.resolve(outputDirectory),
  tsconfig: '../../tsconfig.web.json',
  define: { 'process.env.API_URL': JSON.stringify(apiUrl) },
  loader: { '.ttf': 'file' },
  target: `chrome${manifest.minimum_chrome_version}`,
  bundle: true,
  minify: true,
});

cpSync(path.join(__dirname, 'public'), outputDirectory, { recursive: true });
writeFileSync(path.join(outputDirectory, 'theme.css'), buildThemeCss());
writeFileSync(
  path.join(outputDirectory, 'manifest.json'),
  JSON.stringify(
    { ...manifest, version, host_permissions: [`${apiOrigin}/*`] },
    null,
    2,
  ),
);
console.log(`Built the extension for ${apiUrl} in ${outputDirectory}`);
