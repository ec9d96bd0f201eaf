import { createCipheriv, createDecipheriv } from 'node:crypto';
import { invalidField } from '@rental/domain';
import { remembering } from '../remembering';
import { keyedHash } from '../secret';
import type { Position } from './paging';

const CURSOR = /^([\da-f]{32})_([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12})$/;

function cursorsFor(secret: string) {
  // Each message is exactly one block, so a cipher holds no state and serves every request.
  const key = Buffer.from(keyedHash(secret, 'cursor', ''), 'base64url');
  const cipher = createCipheriv('aes-256-ecb', key, null).setAutoPadding(false);
  const decipher = createDecipheriv('aes-256-ecb', key, null).setAutoPadding(false);

  /** In hex. A forged block would open to anything but this part of the id. */
  const checkOf = (id: string) => id.slice(19, 23) + id.slice(24);

  function write({ rank, id }: Position) {
    const block = rank.toString(16).padStart(16, '0') + checkOf(id);
    return `${cipher.update(block, 'hex').toString('hex')}_${id}`;
  }

  function read(cursor: string | undefined): Position | undefined {
    if (cursor === undefined) return undefined;
    const [, sealed, id] = CURSOR.exec(cursor) ?? [];
    const block = sealed && decipher.update(sealed, 'hex').toString('hex');
    if (!id || !block?.endsWith(checkOf(id))) throw invalidField('cursor');
    return { rank: parseInt(block.slice(0, 16), 16), id };
  }

  return { write, read };
}

export type Cursors = ReturnType<typeof cursorsFor>;

/**
 * Cursors for public lists. Their rank can be the moment of publication, of which readers get only
 * the day, so it can be neither read nor chosen: choosing would find the moment by bisection.
 */
export const sealedCursors = remembering(cursorsFor);
