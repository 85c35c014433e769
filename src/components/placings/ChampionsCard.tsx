import Export from 'iconsax-react-native/dist/esm/Export';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useEventNames} from '../../hooks/events/useEventNames';
import {useShareLink} from '../../hooks/ui/useShareLink';
import type {EventView} from '../../services/generated/api';
import {formatDate} from '../../utils/dateFormat';
import {formatList} from '../../utils/formatList';
import Artwork from '../artwork/Artwork';
import Button from '../ui/Button';
import HeroCard from '../ui/HeroCard';
import Text from '../ui/Text';
import Confetti from './Confetti';

interface Props {
  event: EventView;
  divisionId: string;
  groupName: string;
  teamIds: string[];
}

export default function ChampionsCard({
  event,
  divisionId,
  groupName,
  teamIds,
}: Props): ReactElement {
  const {t} = useTranslation('placings', {keyPrefix: 'final'});
  const shareLink = useShareLink();
  const {getTeamName} = useEventNames(event.id);
  const title = t('champions', {group: groupName, count: teamIds.length});
  const teams = formatList(teamIds.map(getTeamName));
  // Final placings are public only after Close.
  const sharedPath =
    event.state === 'complete'
      ? `placings?divisionId=${divisionId}`
      : `teams/${teamIds[0]}`;

  return (
    <HeroCard className="items-center gap-1">
      <Confetti />
      <Artwork name="trophy" />
      <Text
        role="heading"
        aria-level={2}
        variant="headline"
        color="accent"
        className="max-w-full text-center">
        {title}
      </Text>
      <Text
        variant="display"
        color="on-hero"
        className="max-w-full text-center">
        {teams}
      </Text>
      <Text color="on-hero" className="max-w-full text-center">
        {event.name}
      </Text>
      <Text
        variant="caption"
        color="on-hero-subtle"
        className="max-w-full text-center">
        {formatDate(event.endDate, 'full')}
      </Text>
      <Button
        size="small"
        icon={Export}
        isIconFilled={false}
        label={t('share')}
        accessibilityLabel={t('shareLabel', {group: groupName})}
        onPress={() =>
          shareLink({
            title: t('shareTitle', {teams, title, event: event.name}),
            url: `${event.shareUrl}/${sharedPath}`,
          })
        }
        className="mt-3"
      />
    </HeroCard>
  );
}
