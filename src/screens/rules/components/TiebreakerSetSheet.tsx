import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import OptionList from '../../../components/fields/OptionList';
import Sheet from '../../../components/sheets/Sheet';
import ErrorState from '../../../components/states/ErrorState';
import LoadingState from '../../../components/states/LoadingState';
import {useGetCatalogue} from '../../../hooks/rules/useGetCatalogue';
import type {
  EventView,
  RulesSheet,
  TiebreakerSet,
} from '../../../services/generated/api';
import {joinDetails} from '../../../utils/joinDetails';
import {formatCriteria} from '../../../utils/rules/formatTiebreakers';
import LiveStandingsWarning from './LiveStandingsWarning';

interface Props {
  event: EventView;
  sheet: RulesSheet;
  onSelect: (set: TiebreakerSet) => void;
  onClose: () => void;
}

export default function TiebreakerSetSheet({
  event,
  sheet,
  onSelect,
  onClose,
}: Props): ReactElement {
  const {t} = useTranslation('rules');
  const {data: catalogue, error, isLoading, refetch} = useGetCatalogue();
  const sport = (
    event.divisions.find(({id}) => id === sheet.divisionId) ?? sheet.preset
  )?.sport;
  const sets = catalogue?.tiebreakerSets
    .filter(set => !sport || set.sport === sport)
    .sort((a, b) => a.body.localeCompare(b.body));

  return (
    <Sheet isOpen title={t('detail.setsTitle')} onClose={onClose}>
      <LiveStandingsWarning event={event} />
      {isLoading && <LoadingState />}
      {error && <ErrorState error={error} onRetry={refetch} />}
      {sets && (
        <OptionList
          options={sets.map(({id, body, edition, procedure}) => ({
            value: id,
            label: joinDetails(body, edition),
            description: formatCriteria(procedure.steps),
          }))}
          selectedValues={[sheet.tiebreakers.set?.id]}
          onSelect={id => sets.filter(set => set.id === id).forEach(onSelect)}
        />
      )}
    </Sheet>
  );
}
