import { parseResponse } from '../../src/services/api/parseResponse';

it.each([
  [200, 'network'],
  [401, 'network'],
  [511, 'network'],
  [502, 'server'],
  [504, 'server'],
])('treats an HTML page with status %i as a %s error', (status, kind) => {
  expect(() => parseResponse(status, '<html></html>')).toThrow(expect.objectContaining({ kind }));
});
