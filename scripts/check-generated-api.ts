/** Regenerates the OpenAPI file and the app's API types, and fails if either changes. */
import { execSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

const GENERATED_PATHS = ['server/openapi.json', 'src/api/generated.ts'];

const readContent = (filePath: string) => readFileSync(filePath, 'utf8');

const previousContents = GENERATED_PATHS.map(readContent);
execSync('npm run --silent generate:api', { stdio: 'inherit' });
const stalePaths = GENERATED_PATHS.filter(
  (filePath, index) => readContent(filePath) !== previousContents[index],
);
if (stalePaths.length > 0) {
  console.error(`Stale, now regenerated; commit: ${stalePaths.join(', ')}`);
  process.exit(1);
}
