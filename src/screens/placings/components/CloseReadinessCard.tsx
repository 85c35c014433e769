import type {PropsWithChildren, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import HeroCard from '../../../components/ui/HeroCard';
import Text from '../../../components/ui/Text';
import {formatList} from '../../../utils/formatList';

interface Props extends PropsWithChildren {
  /** The tiers and divisions that lack a placing. */
  openGroupNames: string[];
  hasUnconfirmedScores: boolean;
}

export default function CloseReadinessCard({
  openGroupNames,
  hasUnconfirmedScores,
  children,
}: Props): ReactElement {
  const {t} = useTranslation('closeEvent');
  const hasOpenGroups = openGroupNames.length > 0;
  return (
    <HeroCard className="gap-1">
      <Text variant="display" color="on-hero">
        {t(hasOpenGroups || hasUnconfirmedScores ? 'openTitle' : 'readyTitle')}
      </Text>
      <Text color="on-hero-subtle">
        {hasOpenGroups
          ? t('openMessage', {groups: formatList(openGroupNames)})
          : t(hasUnconfirmedScores ? 'confirmFirstMessage' : 'readyMessage')}
      </Text>
      {children}
    </HeroCard>
  );
}
