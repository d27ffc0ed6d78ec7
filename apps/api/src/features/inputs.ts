import type { EndpointRequest, endpoints } from '@pgc/shared';

type Name = keyof typeof endpoints;

/** An endpoint's body, after validation. */
export type BodyOf<N extends Name> =
  EndpointRequest<(typeof endpoints)[N]> extends { body: infer Body } ? Body : never;
