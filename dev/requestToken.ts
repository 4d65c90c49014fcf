import axios from 'axios';

/** Signs in with the code that the development server recorded for `email`. */
export async function requestToken(
  serverUrl: string,
  email: string,
): Promise<string> {
  const client = axios.create({baseURL: serverUrl, proxy: false});
  await client.post('/auth/request', {email});
  const {data: lastCode} = await client.get('/dev/last-code', {
    params: {email},
  });
  const {data: session} = await client.post('/auth/verify', {
    email,
    code: lastCode.code,
  });
  return session.token;
}
