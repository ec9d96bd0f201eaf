import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import type { FastifyRequest } from 'fastify';
import Negotiator from 'negotiator';

const ENCODINGS = {
  br: (text: string) =>
    promisify(brotliCompress)(text, { params: { [constants.BROTLI_PARAM_QUALITY]: 5 } }),
  gzip: (text: string) => promisify(gzip)(text),
};
export type Encoding = keyof typeof ENCODINGS;

/** The best one that the caller accepts. */
export function encodingOf(request: FastifyRequest) {
  const accepted = new Negotiator(request).encodings();
  return (Object.keys(ENCODINGS) as Encoding[]).find((name) => accepted.includes(name));
}

export const compress = async (text: string, encoding?: Encoding) => ({
  headers: { ...(encoding && { 'content-encoding': encoding }) },
  body: encoding ? await ENCODINGS[encoding](text) : Buffer.from(text),
});
