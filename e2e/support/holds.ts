import axios from 'axios';

import { environment } from './environment';

/** Delays the employer's page at `applyUrl` until the returned function is called. */
export async function holdPageLoad(applyUrl: string) {
  const postingId = new URL(applyUrl).pathname.split('/').at(-1);
  const holdUrl = `${environment.EMPLOYER_SITE_URL}/_postings/${postingId}/holds/load`;
  await axios.put(holdUrl);
  return () => axios.delete(holdUrl);
}
