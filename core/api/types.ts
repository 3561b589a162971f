import type { components, operations } from './generated/schema';

export type Schemas = components['schemas'];
export type OperationId = keyof operations;

type JsonContent<Body> = { content: { 'application/json': Body } };

type BodyParameter<RequestBody> =
  RequestBody extends JsonContent<infer Body>
    ? { body: Body }
    : RequestBody extends { content: object }
      ? { body: Blob | ArrayBuffer }
      : { body?: never };

/** The `query`, `path`, `header` and `body` values that an operation takes. */
export type OperationParameters<Id extends OperationId> = operations[Id]['parameters'] &
  BodyParameter<operations[Id]['requestBody']>;

type SuccessResponse<Responses> = Responses[keyof Responses & (200 | 201 | 202 | 204)];

/** The JSON body of an operation's successful response, or `unknown` when it has none. */
export type OperationResult<Id extends OperationId> =
  SuccessResponse<operations[Id]['responses']> extends JsonContent<infer Body> ? Body : unknown;
