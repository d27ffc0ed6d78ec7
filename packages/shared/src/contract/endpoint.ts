import { z } from 'zod';

/** What a `changed` frame can announce. A read lists the topics that invalidate its answer. */
export const Topic = z.enum([
  'me',
  'people',
  'blocks',
  'conversations',
  'group',
  'members',
  'invitations',
  'posts',
  'plans',
  'polls',
  'albums',
  'activity',
]);
export type Topic = z.infer<typeof Topic>;

/** Endpoints of one class share one allowance for each account, or each address when public. */
export type RateClass =
  'read' | 'write' | 'credentials' | 'mail' | 'invite_code' | 'upload' | 'download' | 'preview';

export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  summary: string;
  /** Needs no bearer token. */
  public?: boolean;
  /** Defaults to `read` for GET and `write` otherwise. */
  rate?: RateClass;
  /** A busy server answers every other read first. */
  deferrable?: boolean;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  response?: z.ZodType;
  /** Defaults to 200 with a response and 204 without. */
  status?: number;
  topics?: readonly Topic[];
}

export type Endpoints = Record<string, Endpoint>;

type RequestPart = 'params' | 'query' | 'body';

/** What a client passes. */
export type EndpointInput<E extends Endpoint> = {
  [Part in RequestPart & keyof E]: z.input<E[Part]>;
};

/** What a handler receives, after validation. */
export type EndpointRequest<E extends Endpoint> = {
  [Part in RequestPart & keyof E]: z.output<E[Part]>;
};

export type EndpointResponse<E extends Endpoint> = E extends { response: z.ZodType }
  ? z.output<E['response']>
  : void;

export const ErrorDetail = z.object({
  code: z.string(),
  message: z.string(),
  /** The input field at fault, for showing the message beside it. */
  field: z.string().optional(),
  retry_after_ms: z.int().optional(),
});
export type ErrorDetail = z.infer<typeof ErrorDetail>;

export const ErrorBody = z.object({ error: ErrorDetail });
