/** Returns the path parameters, or null when `route` ('GET /members/{id}') does not match. */
export function matchRoute(
  route: string,
  request: {method: string; path: string},
) {
  const pattern = route.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)');
  const match = `${request.method} ${request.path}`.match(`^${pattern}$`);
  return match && {...match.groups};
}
