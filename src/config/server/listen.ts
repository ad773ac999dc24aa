import type { AddressInfo } from 'node:net';
import type { FastifyInstance } from 'fastify';
import { messageOf, OperatorError } from '../../shared/server/errors';
import type { Settings } from './settings';

const STOP_DEADLINE_MS = 10_000;
const IDLE_SWEEP_MS = 50;

function stopOnSignal(server: FastifyInstance): void {
  let stopping = false;
  const stop = (): void => {
    // npm passes on the signal that the terminal has already sent.
    if (stopping) return;
    stopping = true;
    // A connection kept alive after its last reply would otherwise hold the server open.
    setInterval(() => server.server.closeIdleConnections(), IDLE_SWEEP_MS);
    setTimeout(() => process.exit(0), STOP_DEADLINE_MS);
    void server.close().finally(() => process.exit(0));
  };
  process.on('SIGINT', stop).on('SIGTERM', stop);
}

/** Listens and prints the address. On a signal, finishes the requests in hand and runs the `onClose` hooks. */
export async function listen(server: FastifyInstance, { host, port }: Settings): Promise<void> {
  await server.ready();
  try {
    await server.listen({ host, port });
  } catch (error) {
    const taken = (error as NodeJS.ErrnoException).code === 'EADDRINUSE';
    throw new OperatorError(
      taken
        ? `PORT ${port} is already in use on ${host}. Stop what uses it, or set another PORT.`
        : `Cannot listen on HOST ${host} and PORT ${port}: ${messageOf(error)}`,
    );
  }
  stopOnSignal(server);
  const boundPort = (server.server.address() as AddressInfo).port;
  console.log(`NewsVocab is at http://${host.includes(':') ? `[${host}]` : host}:${boundPort}`);
}
