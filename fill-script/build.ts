import { buildSync } from 'esbuild';
import { mkdirSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = path.join(__dirname, 'dist');

// A running worker or bundler must never read a half-written file.
function writeAtomically(fileName: string, content: string): void {
  const outputPath = path.join(OUTPUT_DIRECTORY, fileName);
  const temporaryPath = `${outputPath}.${process.pid}`;
  writeFileSync(temporaryPath, content);
  renameSync(temporaryPath, outputPath);
}

const { outputFiles } = buildSync({
  entryPoints: [path.join(__dirname, 'src/index.ts')],
  bundle: true,
  format: 'iife',
  minify: true,
  target: ['safari15', 'chrome90'],
  write: false,
});
const source = outputFiles[0].text;

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
writeAtomically('fill-script.js', source);
writeAtomically('source.json', JSON.stringify(source));
