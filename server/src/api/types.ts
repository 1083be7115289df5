import type { Request, Response } from 'express';
import type { components, operations } from './schema.generated.ts';

export type Schemas = components['schemas'];

type OperationId = keyof operations;
type JsonContent<Message> = Message extends { content: { 'application/json': infer Body } } ? Body : never;
type SuccessBody<Responses> = JsonContent<Responses[Exclude<keyof Responses, 'default'>]>;

/** Set by `requireSession` for every operation that takes an access token. */
export type SessionLocals = { userId: string; sessionId: string };

export type ApiRequest<Id extends OperationId> = Request<
  NonNullable<operations[Id]['parameters']['path']>,
  SuccessBody<operations[Id]['responses']>,
  operations[Id] extends { requestBody: infer Body }
    ? JsonContent<Body>
    : JsonContent<operations[Id]['requestBody']> | undefined,
  NonNullable<operations[Id]['parameters']['query']>,
  SessionLocals
>;

export type ApiResponse<Id extends OperationId> = Response<
  SuccessBody<operations[Id]['responses']>,
  SessionLocals
>;
