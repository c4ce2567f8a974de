import { EventEmitter, once } from 'node:events';

import type { Route } from '@playwright/test';

const UUID_PATTERN = /[0-9a-f-]{36}/;

const LONG_TEXT_BY_PROPERTY: Record<string, string> = {
  title:
    'Senior Principal Interaction Designer, Cross-Border Payments and Merchant Onboarding (Fixed Term)',
  company: 'Metropolitan Intercontinental Telecommunications Holdings',
  location: 'Rancho Santa Margarita, California; Minneapolis, Minnesota',
  lastName: 'Okafor-Vanderhoeven de la Fuente',
  email: 'maya.okafor-vanderhoeven.applications@postgraduate.example.com',
  school: 'Lakeside Polytechnic University of Applied Arts and Sciences',
  fileName: 'Maya_Okafor_Vanderhoeven_Product_Design_Resume_Final_Version.pdf',
  scopeLabel: 'Metropolitan Intercontinental Telecommunications Holdings',
  questionText:
    'Describe a time when you disagreed with a decision of your team, what you did about it, and what you would do differently today.',
};

export class ErrorResponse {
  constructor(
    readonly status: number,
    readonly code: string,
    readonly message: string,
  ) {}
}

/** Holds a request until its stub is replaced. */
export const PENDING = 'pending';
/** Sends a request to the real server. */
export const PASSTHROUGH = 'passthrough';
export const SERVER_ERROR = new ErrorResponse(
  500,
  'internal_error',
  'Something went wrong on our side. Try again.',
);
export const AI_LIMIT_ERROR = new ErrorResponse(
  402,
  'ai_limit_reached',
  'Upgrade to keep using AI.',
);
export const VERSION_CONFLICT = new ErrorResponse(
  409,
  'version_conflict',
  'Updated on another device',
);

/** Keyed by method and path, with `:id` for a UUID. An object is the response body. */
export type Stubs = Record<
  string,
  object | typeof PENDING | typeof PASSTHROUGH
>;

function lengthenProperty(name: string, value: unknown): unknown {
  return (value && LONG_TEXT_BY_PROPERTY[name]) ?? value;
}

export class ApiStubs {
  isOffline = false;
  usesLongText = false;
  private readonly stubs: Stubs = {};
  private readonly events = new EventEmitter().setMaxListeners(0);

  addStubs(stubs: Stubs): void {
    Object.assign(this.stubs, stubs);
    this.events.emit('change');
  }

  async handleRoute(route: Route): Promise<void> {
    const request = route.request();
    const path = new URL(request.url()).pathname.replace(UUID_PATTERN, ':id');
    const key = `${request.method()} ${path}`;
    while (this.stubs[key] === PENDING) {
      await once(this.events, 'change');
    }
    if (this.isOffline) {
      return route.abort('internetdisconnected');
    }
    const stub = this.stubs[key] ?? PASSTHROUGH;
    if (stub instanceof ErrorResponse) {
      return route.fulfill({ status: stub.status, json: stub });
    }
    if (!this.usesLongText) {
      return stub === PASSTHROUGH
        ? route.continue()
        : route.fulfill({ json: stub });
    }
    const response = stub === PASSTHROUGH ? await route.fetch() : undefined;
    const body = response ? await response.json() : stub;
    return route.fulfill({
      status: response?.status(),
      contentType: 'application/json',
      body: JSON.stringify(body, lengthenProperty),
    });
  }
}
