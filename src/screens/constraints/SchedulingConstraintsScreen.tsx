import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import ActionBar from '../../components/layout/ActionBar';
import Screen from '../../components/layout/Screen';
import QueryState from '../../components/states/QueryState';
import Button from '../../components/ui/Button';
import {useGetEvent} from '../../hooks/events/useGetEvent';
import {useGetConstraints} from '../../hooks/scheduling/useGetConstraints';
import type {ScreenProps} from '../../navigation/types';
import ConstraintSections from './components/ConstraintSections';

export default function SchedulingConstraintsScreen({
  route,
  navigation,
}: ScreenProps<'SchedulingConstraints'>): ReactElement {
  const {t} = useTranslation(['scheduling', 'common']);
  const {eventId} = route.params;
  const eventQuery = useGetEvent(eventId);
  const constraintsQuery = useGetConstraints(eventId);

  return (
    <Screen title={t('constraints.title')} subtitle={eventQuery.data?.name}>
      <QueryState query={eventQuery}>
        {event => (
          <QueryState query={constraintsQuery}>
            {({constraints}) => (
              <>
                <ConstraintSections event={event} constraints={constraints} />
                <ActionBar>
                  <Button
                    label={t('common:actions.done')}
                    className="grow"
                    onPress={navigation.goBack}
                  />
                </ActionBar>
              </>
            )}
          </QueryState>
        )}
      </QueryState>
    </Screen>
  );
}
