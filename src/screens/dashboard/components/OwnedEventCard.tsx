import {useNavigation} from '@react-navigation/native';
import Copy from 'iconsax-react-native/dist/esm/Copy';
import More from 'iconsax-react-native/dist/esm/More';
import Trash from 'iconsax-react-native/dist/esm/Trash';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import EventCard from '../../../components/events/EventCard';
import ActionSheet, {
  type SheetAction,
} from '../../../components/sheets/ActionSheet';
import IconButton from '../../../components/ui/IconButton';
import Tag from '../../../components/ui/Tag';
import type {OwnedEventSummary} from '../../../services/generated/api';
import DeleteDraftSheet from './DeleteDraftSheet';

export default function OwnedEventCard({
  event,
}: {
  event: OwnedEventSummary;
}): ReactElement {
  const {t} = useTranslation('dashboard');
  const navigation = useNavigation();
  const [openSheet, setOpenSheet] = useState<'menu' | 'delete'>();
  const closeSheet = (): void => setOpenSheet(undefined);
  const params = {eventId: event.id};

  const actions: SheetAction[] = [
    {
      label: t('duplicate.label'),
      description: t('duplicate.description'),
      icon: Copy,
      onPress: () => navigation.navigate('DuplicateEvent', params),
    },
  ];
  if (event.state === 'draft') {
    actions.push({
      label: t('delete.label'),
      icon: Trash,
      isDestructive: true,
      onPress: () => setOpenSheet('delete'),
    });
  }

  return (
    <>
      <EventCard
        event={event}
        onPress={() => navigation.navigate('EventDashboard', params)}
        extraTag={
          event.unconfirmedScoreCount > 0 && (
            <Tag
              tone="caution"
              label={t('myEvents.unconfirmedCount', {
                count: event.unconfirmedScoreCount,
              })}
            />
          )
        }
        trailing={
          <IconButton
            icon={More}
            variant="plain"
            label={t('myEvents.moreActions', {name: event.name})}
            onPress={() => setOpenSheet('menu')}
          />
        }
      />
      <ActionSheet
        isOpen={openSheet === 'menu'}
        title={event.name}
        actions={actions}
        onClose={closeSheet}
      />
      {openSheet === 'delete' && (
        <DeleteDraftSheet event={event} onClose={closeSheet} />
      )}
    </>
  );
}
