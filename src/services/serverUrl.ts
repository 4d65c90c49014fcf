type ServerUrlResult =
  {url: string} | {errorCode: 'server_url_invalid' | 'server_url_insecure'};

const SERVER_URL_PATTERN =
  /^(?:(https?):\/\/)?([a-z\d](?:[a-z\d.-]*[a-z\d])?|\[[\da-f:]+\])(?::(\d{1,5}))?((?:\/[\w.~-]+)*)\/*$/i;
const MAX_PORT = 65535;

/** Normalizes a typed server address. A missing scheme means https. */
export function parseServerUrl(
  input: string,
  allowsHttp: boolean,
): ServerUrlResult {
  const match = SERVER_URL_PATTERN.exec(input.trim());
  if (!match) {
    return {errorCode: 'server_url_invalid'};
  }
  const [, scheme = 'https', host, port, path] = match;
  if (Number(port) > MAX_PORT) {
    return {errorCode: 'server_url_invalid'};
  }
  if (scheme.toLowerCase() === 'http' && !allowsHttp) {
    return {errorCode: 'server_url_insecure'};
  }
  const origin = `${scheme}://${host}${port ? `:${port}` : ''}`;
  return {url: origin.toLowerCase() + path};
}
