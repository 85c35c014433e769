import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import ActionBar from '../../../components/layout/ActionBar';
import ScreenScrollView from '../../../components/layout/ScreenScrollView';
import Button from '../../../components/ui/Button';
import ListCard from '../../../components/ui/ListCard';
import ListRow from '../../../components/ui/ListRow';
import SectionHeader from '../../../components/ui/SectionHeader';
import type {DashboardProps} from '../DashboardProps';
import {
  buildSetupSteps,
  listRemainingSteps,
  type SetupStep,
} from '../setupSteps';
import ProgressHero from './ProgressHero';
import PublishSheet from './PublishSheet';
import SetupStepRow from './SetupStepRow';

export default function DraftDashboard({
  event,
  games,
  presetName,
  onRefresh,
}: DashboardProps): ReactElement {
  const {t} = useTranslation('dashboard');
  const navigation = useNavigation();
  const [isConfirmingPublish, setIsConfirmingPublish] = useState(false);
  const params = {eventId: event.id};
  const steps = buildSetupSteps(event, games, presetName);
  const remainingSteps = listRemainingSteps(steps);
  const [nextStep, followingStep] = remainingSteps;

  /** Publish follows the last step, so an undefined `step` opens it. */
  function openStep(step: SetupStep | undefined): void {
    if (step?.routeName === 'Tiers' && step.divisionId) {
      navigation.navigate('Tiers', {...params, divisionId: step.divisionId});
    } else if (step) {
      navigation.navigate(step.routeName, params);
    } else {
      setIsConfirmingPublish(true);
    }
  }

  return (
    <>
      <ScreenScrollView onRefresh={onRefresh}>
        <ProgressHero
          caption={t('draft.nextStep')}
          title={
            nextStep ? t(`steps.${nextStep.key}.headline`) : t('draft.ready')
          }
          fraction={1 - remainingSteps.length / steps.length}
          progressLabel={t('draft.private')}
        />
        <ListCard>
          {steps.map((step, index) => (
            <SetupStepRow
              key={step.key}
              step={step}
              stepNumber={index + 1}
              isNext={step === nextStep}
              onPress={() => openStep(step)}
            />
          ))}
        </ListCard>
        <SectionHeader title={t('draft.more')} />
        <ListCard>
          {games.length > 0 && (
            <ListRow
              title={t('tiles.games')}
              value={t('draft.reviewGames')}
              onPress={() => navigation.navigate('Games', params)}
            />
          )}
          <ListRow
            title={t('setup.constraints')}
            subtitle={t('setup.constraintsDescription')}
            onPress={() => navigation.navigate('SchedulingConstraints', params)}
          />
          <ListRow
            title={t('draft.preview')}
            onPress={() => navigation.navigate('EventHome', {code: event.code})}
          />
          {nextStep && (
            <ListRow
              title={t('draft.publishEarly')}
              subtitle={t('draft.publishEarlyDescription')}
              onPress={() => setIsConfirmingPublish(true)}
            />
          )}
        </ListCard>
      </ScreenScrollView>
      <ActionBar>
        {nextStep?.isOptional && (
          <Button
            label={t('draft.skip')}
            variant="secondary"
            onPress={() => openStep(followingStep)}
          />
        )}
        <Button
          label={
            nextStep ? t(`steps.${nextStep.key}.action`) : t('publish.label')
          }
          className="grow"
          onPress={() => openStep(nextStep)}
        />
      </ActionBar>
      {isConfirmingPublish && (
        <PublishSheet
          event={event}
          games={games}
          onClose={() => setIsConfirmingPublish(false)}
        />
      )}
    </>
  );
}
