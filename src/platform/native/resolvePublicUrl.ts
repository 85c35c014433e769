/** The web pages of `npm run dev`, which proxy the API. */
const DEVELOPMENT_URL = 'http://localhost:8080';

/** Validates `publicUrl` from app.json. A debug build without one uses the development server. */
export function resolvePublicUrl(
  configuredUrl: string,
  isDebugBuild: boolean,
): string {
  if (isDebugBuild && configuredUrl === '') {
    return DEVELOPMENT_URL;
  }
  if (!/^https?:\/\/[^/]+\/?$/.test(configuredUrl)) {
    throw new Error(
      `publicUrl in app.json must be an HTTP or HTTPS origin; its value is "${configuredUrl}"`,
    );
  }
  return configuredUrl.replace(/\/$/, '');
}
