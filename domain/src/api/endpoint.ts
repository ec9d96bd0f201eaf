import type { InferType, Schema } from 'yup';
import { DAY } from '../limits';
import type { ErrorCode } from './errors';

export const API_PREFIX = '/api/v1';

/** A `writer` is a signed-in user who is not suspended. */
export type Access = 'public' | 'user' | 'writer' | 'moderator';

/** How often one person may call an endpoint, or one network where nobody is signed in. */
interface Limit {
  max: number;
  window: number;
  /** Only what the handler passes to `spend` counts. Without this, every valid request does. */
  spentByHandler?: true;
}

export const requestsPerDay = (max: number) => ({ max, window: DAY });

/** For a tight limit: the handler spends it when it changes something, so that a retry is free. */
export const changesPerDay = (max: number) => ({ max, window: DAY, spentByHandler: true as const });

interface Contract {
  /** Under `API_PREFIX`. A `{name}` is filled from the input's field of that name. */
  path: string;
  summary: string;
  access: Access;
  /** The path's fields together with the query's (GET, DELETE, uploads) or the JSON body's. */
  input: Schema;
  /** The JSON reply. With neither this nor `produces`, the answer is 204. */
  output?: Schema;
  /** The media type of a reply that is a file. */
  produces?: string;
  /** The media type of a body that is a file, which the handler reads as a stream. */
  consumes?: string;
  /** Answers 201. */
  creates?: true;
  /** Refusals beyond those that any request can meet. */
  errors?: readonly ErrorCode[];
}

/** A write does not compile without a limit. A read needs one only if it is costly. */
export type Endpoint = Contract &
  (
    { method: 'GET'; limit?: Limit } | { method: 'POST' | 'PUT' | 'PATCH' | 'DELETE'; limit: Limit }
  );

export type Endpoints = Record<string, Endpoint>;

/** What a caller must know to make a request. */
export type Route = Pick<Endpoint, 'method' | 'path' | 'access' | 'produces' | 'consumes'>;

export const PATH_FIELD = /\{(\w+)\}/g;

export const hasJsonBody = ({ method, consumes }: Route): boolean =>
  method !== 'GET' && method !== 'DELETE' && !consumes;

/** The input as a handler receives it: validated, tidied and with defaults filled in. */
export type InputOf<E extends Endpoint> = InferType<E['input']>;

export type OutputOf<E extends Endpoint> = E extends { output: Schema }
  ? InferType<E['output']>
  : void;

type NullableKey<T> = { [Key in keyof T]-?: null extends T[Key] ? Key : never }[keyof T];

/** The input as a caller writes it: what may be null may also be left out. */
export type RequestOf<E extends Endpoint> = Omit<InputOf<E>, NullableKey<InputOf<E>>> &
  Partial<InputOf<E>>;

export const asUrlText = (value: unknown): string =>
  typeof value === 'string' ? value : JSON.stringify(value);

/** Fills an endpoint's path from the input, and gives the rest for its query or body. */
export function splitInput(route: Route, input: object) {
  const rest: Record<string, unknown> = { ...input };
  const path = route.path.replace(PATH_FIELD, (_match, field: string) => {
    const value = rest[field];
    delete rest[field];
    return encodeURIComponent(asUrlText(value));
  });
  return { path, rest };
}
