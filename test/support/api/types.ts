import type { paths } from '../../../src/services/api/schema.generated';
import type { ServerData } from './serverData';

type Method = 'get' | 'post' | 'put' | 'delete';

/** An operation of openapi.yaml, such as `GET /jobs/{id}`. */
export type Route = {
  [Path in keyof paths]: {
    [Verb in Method]: paths[Path][Verb] extends undefined ? never : `${Uppercase<Verb>} ${Path}`;
  }[Method];
}[keyof paths];

type Operation<Key> = Key extends `${infer Verb} ${infer Path extends keyof paths}`
  ? paths[Path][Lowercase<Verb> & Method]
  : never;

type Content<Message> = Message extends { content: infer Bodies } ? Bodies[keyof Bodies] : never;

type RequestBody<Key> = Operation<Key> extends { requestBody?: infer Message } ? Content<Message> : never;

type ResponseBody<Key> =
  Operation<Key> extends { responses: { 200: infer Message } | { 201: infer Message } }
    ? Content<Message>
    : void;

export interface RecordedRequest<Key extends Route = Route> {
  route: Key;
  params: Record<string, string>;
  query: Record<string, string | undefined>;
  body: RequestBody<Key>;
  /** The owner of the request's access token, if that token is valid. */
  userId?: string;
}

/** A response other than the operation's successful one. */
export class RawResponse {
  constructor(
    readonly status: number,
    readonly text: string,
  ) {}
}

type HandlerResult<Key> = ResponseBody<Key> | RawResponse;

export type Handler<Key extends Route> = (
  request: RecordedRequest<Key>,
  data: ServerData,
) => HandlerResult<Key> | Promise<HandlerResult<Key>>;

export type Handlers = { [Key in Route]?: Handler<Key> };
