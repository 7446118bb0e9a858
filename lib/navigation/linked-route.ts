const URL_PREFIX = /^(https?:\/\/[^/?]*|[\w+.-]+:\/\/)\/*/;
const ROUTES_NOT_RESUMED =
  /^(sign-in|forgot-password|expo-sharing|expo-development-client)?([/?]|$)/;

/** Returns the signed-in route that `url` names, or null when it names none but the home screen. */
export function getLinkedRoute(url: string): string | null {
  const route = url.replace(URL_PREFIX, '');
  return ROUTES_NOT_RESUMED.test(route) ? null : `/${route}`;
}
