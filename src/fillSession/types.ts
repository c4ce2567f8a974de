import type {
  FieldValue,
  FillScript,
  FormField,
} from '../../fill-script/src/types';
import type {
  Application,
  ApplicationDetail,
  FieldEdit,
  FileContent,
  FillSession,
  ReportedField,
  SessionEvent,
  SessionValue,
  SessionValues,
} from '../api/generated';

/** The methods that advance or submit a form are absent: only the user presses those buttons. */
export type PageMethod = Exclude<
  keyof FillScript,
  'advanceStep' | 'submitForm' | 'watchPage'
>;

/** A host's connection to one document in which the fill script runs. */
export interface PageTransport {
  /** Reported by the browser, never by the page. */
  origin: string;
  httpStatus: number;
  /** Must compare `location.origin` with `origin` inside the page before it passes `args` on. */
  callMethod(method: PageMethod, args: unknown[]): Promise<unknown>;
  /** Loads `url` as the top document, without a history entry where the host can. */
  replaceUrl(url: string): void;
}

/** Every method rejects with an `ApiError`. */
export interface FillSessionApi {
  openSession(jobId: string): Promise<FillSession>;
  renewSession(sessionId: string): Promise<unknown>;
  closeSession(sessionId: string): Promise<unknown>;
  resolveValues(sessionId: string, fields: FormField[]): Promise<SessionValues>;
  reportFields(
    sessionId: string,
    fields: ReportedField[],
  ): Promise<ApplicationDetail>;
  recordEvent(
    sessionId: string,
    type: SessionEvent['type'],
  ): Promise<Application>;
  getFile(applicationId: string, fieldId: string): Promise<FileContent>;
  updateField(
    applicationId: string,
    edit: FieldEdit,
  ): Promise<ApplicationDetail>;
  markSent(applicationId: string): Promise<Application>;
}

export type SessionStatus =
  | 'opening'
  | 'failed'
  | 'alreadySent'
  | 'beingSent'
  | 'jobClosed'
  /** An earlier press has no known result. Nothing is filled until the user chooses to continue. */
  | 'possiblySent'
  | 'active'
  | 'submitted'
  | 'ended';

export type PageStatus =
  | 'loading'
  | 'filling'
  | 'form'
  | 'needsApproval'
  | 'loginWall'
  | 'captcha'
  | 'emailedCode'
  | 'closed'
  | 'siteError'
  /** The page reads like a confirmation, but no press in this session led to it. */
  | 'unverifiedConfirmation'
  | 'noForm';

export interface FieldState extends FormField {
  /** `missing` needs the user. `empty` is an optional field with no value. */
  status: 'filled' | 'missing' | 'empty';
  value: FieldValue | null;
  source: SessionValue['source'] | null;
  evidence: string[];
  employerMessage: string | null;
}

/** What the page showed when the user pressed its submit button. */
export interface SubmitPress {
  /** False once the form is known to have rejected the press. */
  isPending: boolean;
  isAmbiguous: boolean;
  fieldIds: string[];
  typedFieldIds: string[];
  errorKeys: string[];
  confirmationMessages: string[];
}

/** Plain JSON, so that a host can store it and resume the session in a new driver. */
export interface FillSessionState {
  status: SessionStatus;
  session: FillSession | null;
  approvedOrigins: string[];
  pageOrigin: string | null;
  pageStatus: PageStatus;
  /** The fields of the step that the page shows. */
  fields: FieldState[];
  hasCaptcha: boolean;
  /** How many Apply buttons and embedded forms the driver has followed. */
  navigationCount: number;
  hasReachedForm: boolean;
  lastPress: SubmitPress | null;
  /** The employer's own sentence. Null when the user marked the application as sent. */
  confirmationMessage: string | null;
  /** Why opening the session or filling the page failed, in the user's words. */
  errorMessage: string | null;
}
