import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import ScreenScrollView from '../../../components/layout/ScreenScrollView';
import EmptyState from '../../../components/states/EmptyState';
import type {RootNavigation} from '../../../navigation/types';

interface Props {
  eventId: string;
  title: string;
}

/** The body of a screen whose tier or bracket game has been deleted. */
export default function MissingBracketState({
  eventId,
  title,
}: Props): ReactElement {
  const {t} = useTranslation('tiers');
  const navigation = useNavigation<RootNavigation>();
  return (
    <ScreenScrollView>
      <EmptyState
        artwork="search"
        title={title}
        action={{
          label: t('list.open'),
          onPress: () => navigation.popTo('Tiers', {eventId}),
        }}
      />
    </ScreenScrollView>
  );
}
