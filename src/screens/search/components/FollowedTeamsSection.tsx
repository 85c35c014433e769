import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import SectionHeader from '../../../components/ui/SectionHeader';
import {useFollows} from '../../../hooks/follows/useFollows';
import TeamsWithNextGame from './TeamsWithNextGame';
import TeamsWithoutNextGame from './TeamsWithoutNextGame';

export default function FollowedTeamsSection(): ReactElement | null {
  const {t} = useTranslation('follows');
  const eventIds = [...new Set(useFollows().map(({eventId}) => eventId))];

  if (eventIds.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t('yourTeams')} />
      {eventIds.map(eventId => (
        <TeamsWithNextGame key={eventId} eventId={eventId} />
      ))}
      {eventIds.map(eventId => (
        <TeamsWithoutNextGame key={eventId} eventId={eventId} />
      ))}
    </>
  );
}
