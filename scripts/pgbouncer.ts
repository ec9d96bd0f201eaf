import { startDaemon } from './daemon';
import { freePort, unprivileged } from './postgres';

/** PgBouncer in transaction mode on loopback, with so few connections that clients must share them. */
export async function startPgBouncer(serverUrl: string) {
  const server = new URL(serverUrl);
  const port = await freePort();
  const files = {
    users: `"${server.username}" "${decodeURIComponent(server.password)}"`,
    'pgbouncer.ini': `
[databases]
* = host=127.0.0.1 port=${server.port}
[pgbouncer]
listen_addr = 127.0.0.1
listen_port = ${port}
unix_socket_dir =
auth_type = scram-sha-256
auth_file = users
pool_mode = transaction
default_pool_size = 5
server_round_robin = 1
`,
  };
  const stop = await startDaemon(['pgbouncer', 'pgbouncer.ini'], {
    port,
    files,
    ...unprivileged(),
  });
  return { url: Object.assign(server, { port }).href, stop };
}
