import type { Readable } from 'node:stream';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Api, EndpointName, InputOf, OutputOf, User } from '@rental/domain';
import type { PhotoLinks } from '../infra/photo-links';
import type { ReadServices, Services } from '../infra/services';
import type { Serialized } from './serialized';

export interface Exchange {
  request: FastifyRequest;
  reply: FastifyReply;
  links: PhotoLinks;
}

type Caller<Name extends EndpointName> = Api[Name]['access'] extends 'public'
  ? Exchange
  : Exchange & { user: User };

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
