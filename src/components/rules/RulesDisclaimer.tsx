import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import Text from '../ui/Text';

export default function RulesDisclaimer(): ReactElement {
  const {t} = useTranslation('rules');
  return (
    <Text variant="caption" color="foreground-subtle" className="px-2">
      {t('disclaimer')}
    </Text>
  );
}
