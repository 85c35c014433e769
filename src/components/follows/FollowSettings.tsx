import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useFollows} from '../../hooks/follows/useFollows';
import Card from '../ui/Card';
import ListCard from '../ui/ListCard';
import SectionHeader from '../ui/SectionHeader';
import Text from '../ui/Text';
import AlertStatusBanner from './AlertStatusBanner';
import FollowedTeamRow from './FollowedTeamRow';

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
