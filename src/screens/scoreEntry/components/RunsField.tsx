import Add from 'iconsax-react-native/dist/esm/Add';
import Minus from 'iconsax-react-native/dist/esm/Minus';
import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {TextInput, View} from 'react-native';

import FieldError from '../../../components/fields/FieldError';
import TeamRow from '../../../components/teams/TeamRow';
import IconButton from '../../../components/ui/IconButton';
import type {Side} from '../../../services/generated/api';
import {getRunsLabelClass} from '../../../theme/getRunsLabelClass';
import type {TeamNames} from '../../../utils/gameResult';
import {joinClasses} from '../../../utils/joinClasses';
import {stepRuns} from '../../../utils/validation/scoreSchema';
import type {ScoreFormControl} from '../useScoreForm';

interface Props {
  control: ScoreFormControl;
  side: Side;
  teamNames: TeamNames;
}

export default function RunsField({
  control,
  side,
  teamNames,
}: Props): ReactElement {
  const {t} = useTranslation('scoreForm');
  const {field, fieldState} = useController({control, name: `${side}Runs`});
  const teamName = teamNames[side];
  // Both rows follow the longer name, so that their steppers wrap alike.
  const {away, home} = teamNames;
  const labelClass = getRunsLabelClass(away.length > home.length ? away : home);
  const error = fieldState.error?.message;

  return (
    <View className="gap-1.5">
      <View className="flex-row flex-wrap items-center justify-end gap-2">
        <View className={labelClass}>
          <TeamRow name={teamName} subtitle={t(`sides.${side}`)} />
        </View>
        <View className="flex-row items-center gap-1.5">
          <IconButton
            icon={Minus}
            label={t('runs.decrease', {team: teamName})}
            variant="tonal"
            onPress={() => field.onChange(stepRuns(field.value, -1))}
          />
          <TextInput
            ref={field.ref}
            aria-label={t('runs.label', {team: teamName})}
            aria-invalid={Boolean(error)}
            accessibilityHint={error}
            inputMode="numeric"
            selectTextOnFocus
            maxFontSizeMultiplier={1.4}
            value={field.value}
            onChangeText={field.onChange}
            onBlur={field.onBlur}
            className={joinClasses(
              'min-h-14 w-[3.75rem] rounded-field border p-0 text-center font-bold text-display text-foreground',
              error
                ? 'border-danger-text'
                : 'border-outline-strong/50 focus:border-foreground',
            )}
          />
          <IconButton
            icon={Add}
            label={t('runs.increase', {team: teamName})}
            variant="solid"
            onPress={() => field.onChange(stepRuns(field.value, 1))}
          />
        </View>
      </View>
      <FieldError message={error} />
    </View>
  );
}
