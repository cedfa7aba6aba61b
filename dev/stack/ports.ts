export interface Ports {
  phone: number;
  browser: number;
  api: number;
  sources: number;
  smtp: number;
  inbox: number;
  portal: number;
  print: number;
}

/** `LINDERO_PORT_OFFSET` lets several checkouts run on one machine. */
function allocatePorts(firstPort: number): Ports {
  const offsetText = process.env.LINDERO_PORT_OFFSET ?? '0';
  if (!/^\d+$/.test(offsetText)) {
    throw new Error(`LINDERO_PORT_OFFSET=${offsetText} is not a non-negative integer`);
  }
  const port = firstPort + Number(offsetText);
  return {
    phone: port,
    browser: port + 1,
    api: port + 2,
    sources: port + 3,
    smtp: port + 4,
    inbox: port + 5,
    portal: port + 6,
    print: port + 7,
  };
}

export const DEV_PORTS = allocatePorts(8081);
export const TEST_PORTS = allocatePorts(8091);

export const LOOPBACK_HOST = '127.0.0.1';

export function buildUrl(port: number, host = LOOPBACK_HOST): string {
  return `http://${host}:${port}`;
}
