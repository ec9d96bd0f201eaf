import { randomUUID } from 'node:crypto';
import sharp from 'sharp';

export const anImage = (width = 800, height = 600) =>
  sharp({ create: { width, height, channels: 3, background: 'teal' } });

export const aPdf = (text = 'lease') => `%PDF-1.4\n% ${text}\n%%EOF\n`;

export async function putFile(url, body) {
  const reply = await fetch(url, { method: 'PUT', body, duplex: 'half' });
  return { status: reply.status, body: await reply.json() };
}

/** `kind` is Photo or Proof. */
export async function upload({ id, author }, kind, bytes) {
  const { uploadUrl } = await author.call(`request${kind}Upload`, {
    id,
    idempotencyKey: randomUUID(),
  });
  return putFile(uploadUrl, bytes);
}
