import type {SharedLink, ShareResult} from '../PlatformServices';

/** Opens the share sheet, or copies the URL in a browser that has none. */
export async function shareLink(link: SharedLink): Promise<ShareResult> {
  if (!navigator.share) {
    await navigator.clipboard.writeText(link.url);
    return 'copied';
  }

  try {
    await navigator.share(link);
    return 'shared';
  } catch (error) {
    if (error instanceof DOMException && error.name === 'AbortError') {
      return 'dismissed';
    }
    throw error;
  }
}
