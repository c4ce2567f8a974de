import axios from 'axios';

import type { Submission } from '../../dev/employer-site/state';
import { environment } from './environment';

/** Returns what the employer received for the posting at `applyUrl`, from any user. */
export async function listSubmissions(applyUrl: string): Promise<Submission[]> {
  const postingId = new URL(applyUrl).pathname.split('/').at(-1);
  const { data } = await axios.get<Submission[]>(
    `${environment.EMPLOYER_SITE_URL}/_submissions`,
  );
  return data.filter(submission => submission.postingId === postingId);
}
