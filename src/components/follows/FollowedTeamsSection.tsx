import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useFollows} from '../../hooks/follows/useFollows';
import SectionHeader from '../ui/SectionHeader';
import FollowedTeamCard from './FollowedTeamCard';

export default function FollowedTeamsSection(): ReactElement | null {
  const {t} = useTranslation('follows');
  const follows = useFollows();

  if (follows.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t('yourTeams')} />
      {follows.map(follow => (
        <FollowedTeamCard key={follow.id} follow={follow} />
      ))}
    </>
  );
}
