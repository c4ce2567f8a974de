import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

import { PYTHON_BIN } from '../../dev/launcher/commands';
import type { ApiUser } from './apiUser';
import { environment } from './environment';

export async function recordUsage(
  user: ApiUser,
  { aiApplicationCount = 0, batchSubmissionCount = 0 },
): Promise<void> {
  await promisify(execFile)(
    `${PYTHON_BIN}/python`,
    [
      '-m',
      'e2e.support.usage',
      user.email,
      `--ai-application-count=${aiApplicationCount}`,
      `--batch-submission-count=${batchSubmissionCount}`,
    ],
    {
      cwd: path.resolve(__dirname, '../..'),
      env: { ...process.env, ...environment },
    },
  );
}
