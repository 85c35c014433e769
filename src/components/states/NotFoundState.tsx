import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {RootNavigation} from '../../navigation/types';
import EmptyState from './EmptyState';

export default function NotFoundState(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  return (
    <EmptyState
      artwork="search"
      title={t('states.notFoundTitle')}
      message={t('states.notFoundMessage')}
      action={{
        label: t('states.findTournament'),
        onPress: () => navigation.popTo('Search'),
      }}
    />
  );
}
