import { execSync } from 'node:child_process';

export default function buildScript() {
  execSync('npm run build:fill-script');
}
