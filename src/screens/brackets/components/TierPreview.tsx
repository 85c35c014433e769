import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import BracketDiagram from '../../../components/brackets/BracketDiagram';
import LoadingState from '../../../components/states/LoadingState';
import Banner from '../../../components/ui/Banner';
import SectionHeader from '../../../components/ui/SectionHeader';
import Text from '../../../components/ui/Text';
import {useGetTierPreview} from '../../../hooks/brackets/useGetTierPreview';
import {useEventNames} from '../../../hooks/events/useEventNames';
import type {EventNames} from '../../../utils/eventLookup';
import {joinDetails} from '../../../utils/joinDetails';
import {
  type TierFormControl,
  tierStructureSchema,
} from '../../../utils/validation/tierSchema';
import BracketSkeleton from './BracketSkeleton';
import SeedingIssues from './SeedingIssues';

interface Props {
  control: TierFormControl;
  eventId: string;
  divisionId: string;
  tierId: string;
}

export default function TierPreview({
  control,
  eventId,
  divisionId,
  tierId,
}: Props): ReactElement {
  const {t} = useTranslation(['tiers', 'common']);
  const values = useWatch({control});
  const structure = tierStructureSchema.safeParse(values).data;
  // The name does not affect the games, so typing it requests no new preview.
  const {data, error, refetch} = useGetTierPreview(
    divisionId,
    structure && {id: tierId, name: '', ...structure},
  );
  const savedNames = useEventNames(eventId);
  const bracket = data?.tiers.find(tier => tier.tierId === tierId);

  if (!structure) {
    return <Banner tone="neutral" message={t('editor.previewIncomplete')} />;
  }
  if (error) {
    return (
      <Banner
        tone="neutral"
        message={t('editor.previewUnavailable')}
        action={{label: t('common:actions.retry'), onPress: refetch}}
      />
    );
  }
  if (!data || !bracket) {
    return (
      <LoadingState>
        <BracketSkeleton />
      </LoadingState>
    );
  }

  const names: EventNames = {
    ...savedNames,
    getTierName: id =>
      id === tierId
        ? values.name?.trim() || t('editor.addTitle')
        : savedNames.getTierName(id),
  };
  return (
    <>
      <SectionHeader
        title={t('editor.preview')}
        trailing={
          <Text variant="caption" color="foreground-subtle">
            {joinDetails(
              t('teamCount', {count: bracket.teamCount}),
              t('gameCount', {count: bracket.games.length}),
            )}
          </Text>
        }
      />
      <SeedingIssues issues={data.issues} names={names} />
      <BracketDiagram games={bracket.games} names={savedNames} />
    </>
  );
}
