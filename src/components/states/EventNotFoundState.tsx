import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {RootNavigation} from '../../navigation/types';
import EmptyState from './EmptyState';

/** The not found state of director routes. */
export default function EventNotFoundState(): ReactElement {
  const {t} = useTranslation('dashboard', {keyPrefix: 'notFound'});
  const navigation = useNavigation<RootNavigation>();
  return (
    <EmptyState
      artwork="search"
      title={t('title')}
      message={t('message')}
      action={{label: t('action'), onPress: () => navigation.popTo('MyEvents')}}
    />
  );
}
