import {parseServerUrl} from '../../src/services/serverUrl';

test.each([
  [' Rokad.Example.com/ ', 'https://rokad.example.com'],
  ['HTTPS://example.com:8443/Api/', 'https://example.com:8443/Api'],
])('%j is normalized to %s', (input, url) => {
  expect(parseServerUrl(input, false)).toEqual({url});
});

test.each([
  '',
  'ftp://example.com',
  'https://a@example.com',
  'example .com',
  'example.com:70000',
  'example.com?a=1',
])('%j is refused', input => {
  expect(parseServerUrl(input, true)).toEqual({
    errorCode: 'server_url_invalid',
  });
});

test('a release build refuses http', () => {
  expect(parseServerUrl('http://example.com', false)).toEqual({
    errorCode: 'server_url_insecure',
  });
});

test('a debug build accepts http', () => {
  expect(parseServerUrl('http://localhost:8000', true)).toEqual({
    url: 'http://localhost:8000',
  });
});
