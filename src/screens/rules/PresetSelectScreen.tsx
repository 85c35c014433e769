import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import Screen from '../../components/layout/Screen';
import QueryState from '../../components/states/QueryState';
import {useGetEvent} from '../../hooks/events/useGetEvent';
import {useEventWithRules} from '../../hooks/rules/useEventWithRules';
import {useGetCatalogue} from '../../hooks/rules/useGetCatalogue';
import type {ScreenProps} from '../../navigation/types';
import {findRulesSheet} from '../../utils/rules/findRulesSheet';
import PresetPicker from './components/PresetPicker';

export default function PresetSelectScreen({
  route,
  navigation,
}: ScreenProps<'PresetSelect'>): ReactElement {
  const {t} = useTranslation('rules');
  const {eventId, divisionId} = route.params;
  const query = useEventWithRules(useGetEvent(eventId));
  const catalogueQuery = useGetCatalogue();
  const division = query.data?.event.divisions.find(
    ({id}) => id === divisionId,
  );

  return (
    <Screen
      title={t('select.title')}
      subtitle={division?.name ?? query.data?.event.name}>
      <QueryState query={query}>
        {({event, rules}) => (
          <QueryState query={catalogueQuery}>
            {({presets}) => (
              <PresetPicker
                event={event}
                division={division}
                presets={presets}
                currentPreset={findRulesSheet(rules, divisionId).preset}
                onSaved={() => navigation.popTo('PresetDetail', route.params)}
              />
            )}
          </QueryState>
        )}
      </QueryState>
    </Screen>
  );
}
