import type { NetworkInterfaceInfoIPv4 } from 'node:os';
import { expect, it } from 'vitest';
import { findNetworkAddress, parseDevConfiguration } from '../../dev/configuration.ts';

function buildInterface(address: string, internal = false): NetworkInterfaceInfoIPv4[] {
  return [{ address, internal, family: 'IPv4', netmask: '255.255.255.0', mac: '', cidr: null }];
}

it('skips loopback and container interfaces when it looks for the network address', () => {
  const interfaces = {
    lo: buildInterface('127.0.0.1', true),
    docker0: buildInterface('127.0.0.2'),
    wlan0: buildInterface('127.0.0.3'),
  };

  expect(findNetworkAddress(interfaces)).toBe('127.0.0.3');
});

it('derives PUBLIC_URL from the network address and PORT', () => {
  expect(parseDevConfiguration({ PORT: '4000' }, '127.0.0.3').PUBLIC_URL).toBe('http://127.0.0.3:4000');
});

it('uses a loopback PUBLIC_URL on a computer without a network address', () => {
  expect(parseDevConfiguration({}, undefined).PUBLIC_URL).toBe('http://127.0.0.1:3000');
});

it('lets the environment override a default', () => {
  const configuration = parseDevConfiguration({ BACK_OFFICE_API_KEY: 'key-from-the-environment' });

  expect(configuration.BACK_OFFICE_API_KEY).toBe('key-from-the-environment');
});

it('expects the preview on RCT_METRO_PORT', () => {
  const { previewOrigins } = parseDevConfiguration({ RCT_METRO_PORT: '9000' });

  expect(previewOrigins).toEqual(['http://localhost:9000', 'http://127.0.0.1:9000']);
});
