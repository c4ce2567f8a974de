import axios, { AxiosError, type InternalAxiosRequestConfig } from 'axios';
import { buildPlan, buildProfile, buildUser } from './factories';

export interface RecordedRequest {
  /** The method and path, such as "GET /profile". */
  route: string;
  params: Record<string, unknown>;
  body: unknown;
}

type ResponseBody = object | null;

/** Maps a route to its response body, or to a function that returns it. */
export type Routes = Record<
  string,
  | ResponseBody
  | ((request: RecordedRequest) => ResponseBody | Promise<ResponseBody>)
>;

export class ErrorResponse {
  constructor(
    readonly status: number,
    readonly body: {
      code: string;
      message: string;
      fields?: Record<string, string>;
    },
  ) {}
}

const NOT_FOUND = new ErrorResponse(404, {
  code: 'not_found',
  message: "We couldn't find that.",
});

export class FakeServer {
  readonly requests: RecordedRequest[] = [];
  readonly httpClient = axios.create({
    adapter: config => this.handleRequest(config),
  });
  readonly routes: Routes;
  isReachable = true;

  constructor(routes: Routes = {}) {
    this.routes = {
      'GET /health': { status: 'ok' },
      'GET /account': buildUser(),
      'GET /plan': buildPlan(),
      'GET /profile': buildProfile(),
      'GET /resume': { resume: null },
      ...routes,
    };
  }

  getRequests(route: string): RecordedRequest[] {
    return this.requests.filter(request => request.route === route);
  }

  private async handleRequest(config: InternalAxiosRequestConfig) {
    if (!this.isReachable) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    const request = {
      route: `${config.method?.toUpperCase()} ${config.url}`,
      params: config.params ?? {},
      body:
        typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
    };
    this.requests.push(request);

    const { [request.route]: handler = NOT_FOUND } = this.routes;
    const result =
      typeof handler === 'function' ? await handler(request) : handler;
    const response = { config, headers: {}, statusText: '' };
    if (result instanceof ErrorResponse) {
      throw new AxiosError(
        `${request.route} returned ${result.status}`,
        AxiosError.ERR_BAD_RESPONSE,
        config,
        null,
        {
          ...response,
          status: result.status,
          data: result.body,
        },
      );
    }
    return { ...response, status: 200, data: result };
  }
}
