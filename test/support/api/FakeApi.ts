import { parse as parseQueryString } from 'node:querystring';

import axios, { type InternalAxiosRequestConfig } from 'axios';

import { USER_ID } from '../builders';
import { device } from '../device';
import { accountHandlers } from './accountHandlers';
import { contentHandlers } from './contentHandlers';
import { FakeAuthServer } from './FakeAuthServer';
import { buildProblem, throwNetworkError } from './responses';
import { savedHandlers } from './savedHandlers';
import { buildServerData, type ServerData } from './serverData';
import { type Handler, type Handlers, RawResponse, type RecordedRequest, type Route } from './types';

const patternsByRoute: Record<string, RegExp> = {};

function matchRoute(route: string, requestLine: string) {
  patternsByRoute[route] ??= new RegExp(`^${route.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`);
  return patternsByRoute[route].exec(requestLine);
}

function parseBody({ data, headers }: InternalAxiosRequestConfig) {
  if (!data) return undefined;
  return String(headers['Content-Type']).includes('json') ? JSON.parse(data) : { ...parseQueryString(data) };
}

/** An in-memory API, installed as the adapter of every axios instance that is created after it. */
export class FakeApi {
  readonly auth = new FakeAuthServer();
  readonly requests: RecordedRequest[] = [];
  /** The default user's data. */
  readonly data: ServerData;

  private readonly dataByUserId: Record<string, ServerData> = {};
  private readonly defaultHandlers = {
    ...this.auth.handlers,
    ...accountHandlers,
    ...contentHandlers,
    ...savedHandlers,
  };
  private readonly handlers: Handlers;
  private readonly responseDelays = new Map<Route, Promise<void>>();

  constructor(data?: Partial<ServerData>, handlers?: Handlers) {
    this.data = this.addUser(USER_ID, data);
    this.handlers = { ...this.defaultHandlers, ...handlers };
    axios.defaults.adapter = async (config) => {
      const { status, text } = await this.handleRequest(config);
      return { status, statusText: '', data: text, headers: {}, config };
    };
  }

  addUser(userId: string, data?: Partial<ServerData>) {
    this.dataByUserId[userId] = buildServerData(userId, data);
    return this.dataByUserId[userId];
  }

  setHandler<Key extends Route>(route: Key, handler: Handler<Key>) {
    Object.assign(this.handlers, { [route]: handler });
  }

  resetHandler(route: Route) {
    Object.assign(this.handlers, { [route]: this.defaultHandlers[route] });
  }

  /** Handles requests to `route` at once, but delivers their responses when the returned function is called. */
  delayResponses(route: Route) {
    let resolveDelay = () => {};
    this.responseDelays.set(route, new Promise((resolve) => (resolveDelay = resolve)));
    return () => {
      this.responseDelays.delete(route);
      resolveDelay();
    };
  }

  getRequests<Key extends Route>(route: Key) {
    return this.requests.filter((request) => request.route === route) as RecordedRequest<Key>[];
  }

  private parseRequest(config: InternalAxiosRequestConfig): RecordedRequest {
    const requestLine = `${config.method?.toUpperCase()} ${config.url}`;
    const route = (Object.keys(this.handlers) as Route[]).find((key) => matchRoute(key, requestLine));
    if (!route) {
      // The app would handle a thrown error as a network failure, whereas a logged error fails the test.
      console.error(`FakeApi has no handler for ${requestLine}`);
      throwNetworkError();
    }

    const params = Object.entries(matchRoute(route, requestLine)?.groups ?? {});
    const query = Object.entries(config.params ?? {}).filter(
      ([, value]) => value !== undefined && value !== null,
    );
    return {
      route,
      params: Object.fromEntries(params.map(([name, value]) => [name, decodeURIComponent(value)])),
      query: Object.fromEntries(query.map(([name, value]) => [name, String(value)])),
      body: parseBody(config),
      userId: this.auth.getUserId(String(config.headers.Authorization).replace('Bearer ', '')),
    };
  }

  private async handleRequest(config: InternalAxiosRequestConfig) {
    if (!device.isOnline) throwNetworkError();
    const request = this.parseRequest(config);
    this.requests.push(request);

    const response = await this.buildResponse(request);
    await this.responseDelays.get(request.route);
    return response;
  }

  private async buildResponse(request: RecordedRequest) {
    if (!request.userId && !request.route.includes(' /auth/')) return buildProblem(401, 'invalid_token');

    const handler = this.handlers[request.route] as Handler<Route>;
    const result = await handler(request, this.dataByUserId[request.userId ?? USER_ID]);
    if (result instanceof RawResponse) return result;
    return result === undefined ? new RawResponse(204, '') : new RawResponse(200, JSON.stringify(result));
  }
}
