import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import AlertStatusBanner from '../../components/follows/AlertStatusBanner';
import ScreenScrollView from '../../components/layout/ScreenScrollView';
import EmptyState from '../../components/states/EmptyState';
import QueryState from '../../components/states/QueryState';
import {useGetAnnouncements} from '../../hooks/announcements/useGetAnnouncements';
import {useCurrentEvent} from '../../hooks/events/useCurrentEvent';
import {useFollowedTeamIds} from '../../hooks/follows/useFollowedTeamIds';
import {useInboxItems} from '../../hooks/inbox/useInboxItems';
import {useMarkItemsRead} from '../../hooks/inbox/useMarkItemsRead';
import type {RootNavigation} from '../../navigation/types';
import InboxList from './components/InboxList';

export default function InboxScreen(): ReactElement {
  const {t} = useTranslation('inbox');
  const navigation = useNavigation<RootNavigation>();
  const event = useCurrentEvent();
  const announcementsQuery = useGetAnnouncements(event.id);
  const items = useInboxItems(event.id);
  const emptyKey =
    useFollowedTeamIds(event.id).size > 0 ? 'withFollows' : 'withoutFollows';
  useMarkItemsRead(items);

  return (
    <QueryState query={announcementsQuery}>
      {() => (
        <ScreenScrollView onRefresh={announcementsQuery.refetch}>
          <AlertStatusBanner screen="inbox" />
          {items && <InboxList event={event} items={items} />}
          {items?.length === 0 && (
            <EmptyState
              artwork="inbox"
              title={t('empty.title')}
              message={t(`empty.${emptyKey}.message`)}
              action={{
                label: t(`empty.${emptyKey}.action`),
                onPress: () =>
                  navigation.navigate('EventHome', {
                    code: event.code,
                    screen: 'Schedule',
                  }),
              }}
            />
          )}
        </ScreenScrollView>
      )}
    </QueryState>
  );
}
