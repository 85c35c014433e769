import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import AlertStatusBanner from '../../../components/follows/AlertStatusBanner';
import FollowedTeamRow from '../../../components/follows/FollowedTeamRow';
import Card from '../../../components/ui/Card';
import ListCard from '../../../components/ui/ListCard';
import SectionHeader from '../../../components/ui/SectionHeader';
import Text from '../../../components/ui/Text';
import {useFollows} from '../../../hooks/follows/useFollows';

export default function FollowSettings(): ReactElement {
  const {t} = useTranslation('follows');
  const follows = useFollows();

  return (
    <>
      <SectionHeader title={t('yourTeams')} />
      {follows.length === 0 ? (
        <Card>
          <Text color="foreground-subtle">{t('empty')}</Text>
        </Card>
      ) : (
        <ListCard>
          {follows.map(follow => (
            <FollowedTeamRow key={follow.id} follow={follow} />
          ))}
        </ListCard>
      )}
      <AlertStatusBanner screen="settings" />
    </>
  );
}
