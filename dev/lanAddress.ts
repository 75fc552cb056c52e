import { networkInterfaces } from 'node:os';

/** Returns the address at which a phone on the same Wi-Fi most likely reaches this computer. */
export function findLanAddress(): string {
  const addresses = Object.values(networkInterfaces())
    .flatMap((interfaces) => interfaces ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address);
  // Home routers use 192.168/16, whereas container bridges and VPNs mostly use other ranges.
  return addresses.find((address) => address.startsWith('192.168.')) ?? addresses[0] ?? 'localhost';
}
