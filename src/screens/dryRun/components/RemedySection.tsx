import AddCircle from 'iconsax-react-native/dist/esm/AddCircle';
import CalendarAdd from 'iconsax-react-native/dist/esm/CalendarAdd';
import MinusCirlce from 'iconsax-react-native/dist/esm/MinusCirlce';
import Moon from 'iconsax-react-native/dist/esm/Moon';
import Sun1 from 'iconsax-react-native/dist/esm/Sun1';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import LoadingState from '../../../components/states/LoadingState';
import SkeletonCards from '../../../components/states/SkeletonCards';
import Banner from '../../../components/ui/Banner';
import ListCard from '../../../components/ui/ListCard';
import ListRow from '../../../components/ui/ListRow';
import SectionHeader from '../../../components/ui/SectionHeader';
import Text from '../../../components/ui/Text';
import {useFindRemedies} from '../../../hooks/scheduling/useFindRemedies';
import {describeError} from '../../../refusals/describeError';
import type {EventView, Remedy} from '../../../services/generated/api';
import {describeRemedy} from '../describeRemedy';
import RemedySheet from './RemedySheet';

const ICONS = {
  add_fields: AddCircle,
  set_day_end: Moon,
  set_day_start: Sun1,
  set_end_date: CalendarAdd,
  set_pool_game_count: MinusCirlce,
};

interface Props {
  event: EventView;
  planHash: string;
  onApplied: () => void;
}

export default function RemedySection({
  event,
  planHash,
  onApplied,
}: Props): ReactElement {
  const {t} = useTranslation(['scheduling', 'common']);
  const remediesQuery = useFindRemedies(event.id, planHash);
  const [selectedRemedy, setSelectedRemedy] = useState<Remedy>();

  function renderRemedies(): ReactElement {
    if (remediesQuery.isPending) {
      return (
        <LoadingState>
          <Text variant="caption" color="foreground-subtle">
            {t('remedies.searching')}
          </Text>
          <SkeletonCards cardCount={1} />
        </LoadingState>
      );
    }
    if (remediesQuery.isError) {
      return (
        <Banner
          tone="danger"
          message={describeError(remediesQuery.error)}
          action={{
            label: t('common:actions.retry'),
            onPress: remediesQuery.refetch,
          }}
        />
      );
    }
    if (remediesQuery.data.length === 0) {
      return <Banner tone="caution" message={t('remedies.none')} />;
    }
    return (
      <ListCard>
        {remediesQuery.data.map(remedy => (
          <ListRow
            key={remedy.kind}
            {...describeRemedy(remedy, event)}
            icon={ICONS[remedy.kind]}
            tone="accent"
            onPress={() => setSelectedRemedy(remedy)}
          />
        ))}
        <Text variant="caption" color="foreground-subtle" className="py-3">
          {t('remedies.note')}
        </Text>
      </ListCard>
    );
  }

  return (
    <>
      <SectionHeader title={t('remedies.title')} />
      {renderRemedies()}
      {selectedRemedy && (
        <RemedySheet
          event={event}
          remedy={selectedRemedy}
          onApplied={onApplied}
          onClose={() => setSelectedRemedy(undefined)}
        />
      )}
    </>
  );
}
