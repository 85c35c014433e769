import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useFollows} from '../../hooks/follows/useFollows';
import SectionHeader from '../ui/SectionHeader';
import FollowedEventTeams from './FollowedEventTeams';

export default function FollowedTeamsSection(): ReactElement | null {
  const {t} = useTranslation('follows');
  const eventIds = [...new Set(useFollows().map(({eventId}) => eventId))];

  if (eventIds.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t('yourTeams')} />
      {eventIds.map(id => (
        <FollowedEventTeams key={id} eventId={id} hasNextGame />
      ))}
      {eventIds.map(id => (
        <FollowedEventTeams key={id} eventId={id} hasNextGame={false} />
      ))}
    </>
  );
}
