import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:net';

import { getLaunchOptions } from '../chromium';
import { PYTHON_BIN } from './commands';

/** Throws an error whose message is one line that names the missing prerequisite. */
export function checkPrerequisites(): void {
  if (!existsSync(`${PYTHON_BIN}/flask`)) {
    throw new Error(
      "The server's packages are missing. Run: (cd server && poetry install)",
    );
  }
  if (spawnSync(`${PYTHON_BIN}/python`, ['-c', 'import magic']).status !== 0) {
    throw new Error(
      'libmagic is missing. Install libmagic1 (Debian) or libmagic (Homebrew).',
    );
  }
  getLaunchOptions();
}

export async function checkPortIsFree(
  host: string,
  port: number,
): Promise<void> {
  const server = createServer().listen(port, host);
  try {
    await once(server, 'listening');
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    throw new Error(
      `Cannot listen on ${host}:${port} (${code}). Stop the process on that port, or correct DEV_HOST.`,
    );
  }
  await once(server.close(), 'close');
}
