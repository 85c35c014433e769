import Export from 'iconsax-react-native/dist/esm/Export';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useShareLink} from '../../hooks/ui/useShareLink';
import type {SharedLink} from '../../platform/PlatformServices';
import IconButton from '../ui/IconButton';

export default function ShareButton({title, url}: SharedLink): ReactElement {
  const {t} = useTranslation();
  const shareLink = useShareLink();
  return (
    <IconButton
      icon={Export}
      label={t('actions.share')}
      onPress={() => shareLink({title, url})}
    />
  );
}
