import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import AlertStatusBanner from '../../../components/follows/AlertStatusBanner';
import FollowedTeamRow from '../../../components/follows/FollowedTeamRow';
import StarIcon from '../../../components/follows/StarIcon';
import ListCard from '../../../components/ui/ListCard';
import ListRow from '../../../components/ui/ListRow';
import SectionHeader from '../../../components/ui/SectionHeader';
import {useFollows} from '../../../hooks/follows/useFollows';
import type {RootNavigation} from '../../../navigation/types';

export default function FollowSettings(): ReactElement {
  const {t} = useTranslation('follows');
  const navigation = useNavigation<RootNavigation>();
  const follows = useFollows();

  return (
    <>
      <SectionHeader title={t('yourTeams')} />
      <ListCard>
        {follows.length === 0 && (
          <ListRow
            icon={StarIcon}
            title={t('empty.title')}
            subtitle={t('empty.message')}
            onPress={() => navigation.popTo('Search')}
          />
        )}
        {follows.map(follow => (
          <FollowedTeamRow key={follow.id} follow={follow} />
        ))}
      </ListCard>
      <AlertStatusBanner screen="settings" />
    </>
  );
}
