/** Vite proxies this path to the API. */
export const SERVER_URL = `${window.location.origin}/api`;
