import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/** The network on the way to a server on loopback. For new connections its `state` is up, down or hanging. */
export async function openLine(serverUrl) {
  const sockets = new Set();
  const track = (socket) => {
    sockets.add(socket);
    return socket.on('error', () => {}).on('close', () => sockets.delete(socket));
  };
  const silenced = new WeakSet();
  function carry(from, to) {
    const unlessSilenced = (step) => (bytes) => silenced.has(from) || step(bytes);
    from.on(
      'data',
      unlessSilenced((bytes) => to.write(bytes)),
    );
    for (const event of ['end', 'close'])
      from.on(
        event,
        unlessSilenced(() => to.end()),
      );
  }

  const options = { allowHalfOpen: true, noDelay: true };
  const relay = createServer(options, (near) => {
    track(near);
    if (line.state === 'down') return near.resetAndDestroy();
    if (line.state === 'hanging') return near.resume();
    const far = track(connect({ ...options, host: '127.0.0.1', port: new URL(serverUrl).port }));
    carry(near, far);
    carry(far, near);
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');

  const line = {
    state: 'up',
    url: Object.assign(new URL(serverUrl), { port: relay.address().port }).href,
    /** As a failover does: neither end hears anything more, not even that the other has closed. */
    silenceOpenConnections: () => sockets.forEach((socket) => silenced.add(socket)),
    close() {
      relay.close();
      sockets.forEach((socket) => socket.destroy());
    },
  };
  return line;
}
