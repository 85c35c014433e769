import {useTranslation} from 'react-i18next';
import {showToast} from '../../components/ui/showToast';
import type {SharedLink} from '../../platform/PlatformServices';
import {usePlatformServices} from '../runtime/usePlatformServices';

/** Returns a function that shares a link and reports a copy or a failure in a toast. */
export function useShareLink(): (link: SharedLink) => Promise<void> {
  const {t} = useTranslation();
  const {shareLink} = usePlatformServices();
  return async link => {
    try {
      if ((await shareLink(link)) === 'copied') {
        showToast(t('linkCopied'));
      }
    } catch {
      showToast(t('shareFailed'), 'error');
    }
  };
}
