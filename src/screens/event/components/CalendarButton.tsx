import Calendar from 'iconsax-react-native/dist/esm/Calendar';
import CalendarAdd from 'iconsax-react-native/dist/esm/CalendarAdd';
import Link21 from 'iconsax-react-native/dist/esm/Link21';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import ActionSheet from '../../../components/sheets/ActionSheet';
import Button from '../../../components/ui/Button';
import {usePlatformServices} from '../../../hooks/runtime/usePlatformServices';
import {useShareLink} from '../../../hooks/ui/useShareLink';
import type {Team} from '../../../services/generated/api';
import {openUrl} from '../../../utils/openUrl';

/** Offers a subscription to the team's calendar feed. */
export default function CalendarButton({team}: {team: Team}): ReactElement {
  const {t} = useTranslation('event', {keyPrefix: 'calendar'});
  const {apiBaseUrl} = usePlatformServices();
  const shareLink = useShareLink();
  const [isOpen, setIsOpen] = useState(false);
  const feedUrl = `${apiBaseUrl}/teams/${team.id}/calendar.ics`;
  // Calendar apps subscribe to a webcal URL, but import an https URL only once.
  const subscriptionUrl = feedUrl.replace(/^https?:/, 'webcal:');

  return (
    <>
      <Button
        label={t('button')}
        variant="tonal"
        size="small"
        className="grow"
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        isOpen={isOpen}
        title={t('title')}
        subtitle={t('message')}
        onClose={() => setIsOpen(false)}
        actions={[
          {
            label: t('apple'),
            icon: Calendar,
            onPress: () => openUrl(subscriptionUrl),
          },
          {
            label: t('google'),
            icon: CalendarAdd,
            onPress: () =>
              openUrl(
                `https://calendar.google.com/calendar/render?cid=${encodeURIComponent(subscriptionUrl)}`,
              ),
          },
          {
            label: t('link'),
            description: t('linkDescription'),
            icon: Link21,
            onPress: () => shareLink({title: team.name, url: feedUrl}),
          },
        ]}
      />
    </>
  );
}
