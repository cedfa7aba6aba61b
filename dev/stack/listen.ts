import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';

export async function listen(app: RequestListener, port: number, host: string): Promise<Server> {
  const server = createServer(app);
  await once(server.listen(port, host), 'listening');
  return server;
}

export async function assertPortsFree(ports: number[], host: string): Promise<void> {
  for (const port of ports) {
    const server = await listen(() => undefined, port, host).catch((error: unknown) => {
      throw new Error(
        `Port ${port} is not free. Stop the program that uses it, or set LINDERO_PORT_OFFSET=100.`,
        { cause: error },
      );
    });
    await once(server.close(), 'close');
  }
}
