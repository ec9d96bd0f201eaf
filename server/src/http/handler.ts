import type { Readable } from 'node:stream';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Api, EndpointName, InputOf, OutputOf, User } from '@rental/domain';
import type { Db } from '../infra/database/tables';
import type { PhotoLinks } from '../infra/photo-links';
import type { ReadServices, Services } from '../infra/services';
import type { Serialized } from './serialized';

export interface Exchange {
  request: FastifyRequest;
  reply: FastifyReply;
  links: PhotoLinks;
}

/**
 * Counts one use of the endpoint's limit, or refuses. It counts against the caller unless `subject`
 * names something else, and costs nothing if the transaction fails.
 */
export type Spend = (trx: Db, subject?: string) => Promise<void>;

export type Caller<Name extends EndpointName> = Exchange &
  (Api[Name]['access'] extends 'public' ? unknown : { user: User & { personId: string } }) &
  (Api[Name] extends { limit: { spentByHandler: true } } ? { spend: Spend } : unknown);

type Answer<Name extends EndpointName> = Api[Name] extends { produces: string }
  ? Readable | Buffer
  : OutputOf<Api[Name]> | Serialized;

/** Answers one endpoint. Access and input are already checked; a `Refusal` is its way to say no. */
export type Handler<Name extends EndpointName> = (
  services: Api[Name] extends { method: 'GET'; access: 'public' } ? ReadServices : Services,
  input: InputOf<Api[Name]>,
  caller: Caller<Name>,
) => Promise<Answer<Name>> | Answer<Name>;

export type Handlers = { [Name in EndpointName]: Handler<Name> };
