import {t} from 'i18next';
import {Linking} from 'react-native';
import {showToast} from '../components/ui/showToast';

/** Opens `url` in another app or tab, and reports a failure in a toast. */
export async function openUrl(url: string): Promise<void> {
  try {
    await Linking.openURL(url);
  } catch {
    showToast(t('openFailed'), 'error');
  }
}
