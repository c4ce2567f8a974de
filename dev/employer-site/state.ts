export interface ReceivedFile {
  name: string;
  size: number;
  sha256: string;
}

export interface Submission {
  formType: string;
  company: string;
  postingId: string;
  fields: Record<string, string | string[]>;
  files: Record<string, ReceivedFile>;
}

/** Delays the responses of one posting and stage (`load` or `submit`) until they are released. */
export class Holds {
  private waitingResponses = new Map<string, Array<() => void>>();

  addHold(postingId: string, stage: string): void {
    this.releaseHold(postingId, stage);
    this.waitingResponses.set(`${postingId}/${stage}`, []);
  }

  countWaiting(postingId: string, stage: string): number {
    return this.waitingResponses.get(`${postingId}/${stage}`)?.length ?? 0;
  }

  releaseHold(postingId: string, stage: string): void {
    const key = `${postingId}/${stage}`;
    this.waitingResponses.get(key)?.forEach(resume => resume());
    this.waitingResponses.delete(key);
  }

  async waitForRelease(postingId: string, stage: string): Promise<void> {
    const responses = this.waitingResponses.get(`${postingId}/${stage}`);
    if (responses) {
      await new Promise<void>(resolve => responses.push(resolve));
    }
  }
}

export class SiteState {
  submissions: Submission[] = [];
  /** Files that a form sent when they were chosen, before any submission. */
  uploads: Submission[] = [];
  /** Submissions that wait for a captcha or an e-mailed code, by token. */
  readonly unverifiedSubmissions = new Map<string, Submission>();
  readonly replacedFormTypes = new Map<string, string>();
  readonly holds = new Holds();
}
