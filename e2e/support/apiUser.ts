import { randomUUID } from 'node:crypto';

import axios, { type AxiosInstance } from 'axios';

import designerProfile from '../../dev/seed/profiles/designer.json';
import testLogins from '../../dev/seed/test-logins.json';
import type {
  Application,
  ApplicationDetail,
  FileContent,
  Job,
  SignInResult,
} from '../../src/api/generated';
import { environment } from './environment';

export interface ResumeFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

/** A signed-in user's direct access to the API, to arrange and verify data. */
export class ApiUser {
  readonly http: AxiosInstance;

  private constructor(
    readonly email: string,
    readonly password: string,
    readonly token: string,
  ) {
    this.http = axios.create({
      baseURL: environment.API_URL,
      headers: { Authorization: `Bearer ${token}` },
    });
  }

  private static async authenticate(
    path: string,
    email: string,
    password: string,
  ) {
    const { data } = await axios.post<SignInResult>(
      environment.API_URL + path,
      { email, password },
    );
    return new ApiUser(email, password, data.token);
  }

  static signUp() {
    return ApiUser.authenticate(
      '/auth/signup',
      `${randomUUID().slice(0, 8)}@example.com`,
      randomUUID(),
    );
  }

  static signIn(email: string, password: string) {
    return ApiUser.authenticate('/auth/login', email, password);
  }

  async saveProfileAndResume() {
    const { name, buffer } = await loadDesignerResume();
    const body = new FormData();
    body.append('file', new File([new Uint8Array(buffer)], name));
    await this.http.post('/resume', body);
    await this.http.put('/profile', { ...designerProfile, version: 0 });
  }

  async upgradePlan() {
    await this.http.put('/dev/plan', { plan: 'premium' });
  }

  /** Adds a private job whose form on the employer site is of `formType`. */
  async addJob(formType: string, title = 'Product Designer') {
    const query = new URLSearchParams({ title });
    const url = `${environment.EMPLOYER_SITE_URL}/${formType}/halden-freight/${randomUUID()}?${query}`;
    const response = await this.http.post<Job>('/jobs/links', {
      url,
      title,
      company: 'Halden Freight',
    });
    return response.data;
  }

  async queueJob(job: Pick<Job, 'id'>) {
    const response = await this.http.post<Application>('/applications', {
      jobId: job.id,
    });
    return response.data;
  }

  async getApplication(id: string) {
    const response = await this.http.get<ApplicationDetail>(
      `/applications/${id}`,
    );
    return response.data;
  }

  async listApplications() {
    const response = await this.http.get<{ items: Application[] }>(
      '/applications',
    );
    return response.data.items;
  }
}

/** Returns the resume of the free test login, Maya Okafor. */
export async function loadDesignerResume(): Promise<ResumeFile> {
  const user = await ApiUser.signIn(testLogins.freeEmail, testLogins.password);
  const { data } = await user.http.get<FileContent>('/resume/content');
  return {
    name: data.fileName,
    mimeType: data.mimeType,
    buffer: Buffer.from(data.contentBase64, 'base64'),
  };
}
