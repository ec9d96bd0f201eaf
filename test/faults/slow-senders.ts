import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { connect } from 'node:net';
import { SECOND } from '@rental/domain';
import { aPdf } from '../../server/test/support/files';

function open({ url }, firstBytes) {
  const socket = connect(new URL(url).port, '127.0.0.1').on('error', () => {});
  socket.resume().write(firstBytes);
  return socket;
}

/** Half a proof arrives and the line goes dead. The same URL must then take the whole of it. */
export async function stopUploadsHalfway({ instances }, crowd) {
  const reviews = await Promise.all(Array.from({ length: 10 }, () => crowd.writeReview()));
  await Promise.all(
    reviews.map(async ({ id, author }, index) => {
      const { uploadUrl } = await author.call('requestProofUpload', {
        id,
        idempotencyKey: randomUUID(),
      });
      const { pathname, search } = new URL(uploadUrl);
      const pdf = aPdf(id);
      const head = `PUT ${pathname}${search} HTTP/1.1\r\nhost: x\r\ncontent-length: ${pdf.length}\r\n\r\n`;
      const socket = open(instances[0], head + pdf.slice(0, pdf.length / 2));
      await crowd.writes(20);
      // Every other sender vanishes without the server hearing of it.
      if (index % 2) socket.destroy();
      await crowd.writes(20);

      assert.equal((await author.call('listMyReviews')).items[0].proof, null);
      await author.transfer(uploadUrl, pdf);
      crowd.acknowledged.push(['proofDocuments', { reviewId: id }]);
      socket.destroy();
    }),
  );
  return `${reviews.length} uploads cut, none kept, and each sent again`;
}

const OPENINGS = [
  'GET /api/v1/health HTTP/1.1\r\nhost: x\r\nx-slow: ',
  'POST /api/v1/auth/code HTTP/1.1\r\nhost: x\r\ncontent-type: application/json\r\ncontent-length: 60000\r\n\r\n',
];

/** Goes on until the server has closed every one of the connections. */
export async function trickle({ instances }) {
  const started = performance.now();
  await Promise.all(
    Array.from({ length: 200 }, async (_, index) => {
      const socket = open(instances[0], OPENINGS[index % 2]);
      const drip = setInterval(() => socket.write('1'), SECOND);
      await new Promise((resolve) => socket.on('close', resolve));
      clearInterval(drip);
    }),
  );
  return `all cut off within ${Math.ceil((performance.now() - started) / SECOND)} s`;
}
