import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {RootNavigation} from '../../navigation/types';
import ScreenScrollView from '../layout/ScreenScrollView';
import EmptyState from '../states/EmptyState';

interface Props {
  eventId: string;
}

/** The body of a director screen whose game has been deleted. */
export default function MissingGameState({eventId}: Props): ReactElement {
  const {t} = useTranslation('moves', {keyPrefix: 'missingGame'});
  const navigation = useNavigation<RootNavigation>();
  return (
    <ScreenScrollView>
      <EmptyState
        artwork="search"
        title={t('title')}
        message={t('message')}
        action={{
          label: t('action'),
          onPress: () => navigation.popTo('Games', {eventId}),
        }}
      />
    </ScreenScrollView>
  );
}
