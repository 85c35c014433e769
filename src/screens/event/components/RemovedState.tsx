import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import EmptyState from '../../../components/states/EmptyState';
import type {RootNavigation} from '../../../navigation/types';

interface Props {
  title: string;
  code: string;
}

/** Shown for a link to a team or game that the event does not contain. */
export default function RemovedState({title, code}: Props): ReactElement {
  const {t} = useTranslation('event');
  const navigation = useNavigation<RootNavigation>();
  return (
    <EmptyState
      artwork="search"
      title={title}
      message={t('removed.message')}
      action={{
        label: t('removed.action'),
        onPress: () =>
          navigation.popTo('EventHome', {code, screen: 'Schedule'}),
      }}
    />
  );
}
