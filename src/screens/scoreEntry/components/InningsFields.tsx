import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import FormTextField from '../../../components/form/FormTextField';
import Card from '../../../components/ui/Card';
import Text from '../../../components/ui/Text';
import {SIDES, type TeamNames} from '../../../utils/gameResult';
import type {ScoreFormControl} from '../useScoreForm';

interface Props {
  control: ScoreFormControl;
  teamNames: TeamNames;
}

export default function InningsFields({
  control,
  teamNames,
}: Props): ReactElement {
  const {t} = useTranslation('scoreForm');
  return (
    <Card className="gap-3">
      <View>
        <Text variant="headline">{t('innings.title')}</Text>
        <Text variant="caption" color="foreground-subtle">
          {t('innings.hint')}
        </Text>
      </View>
      {SIDES.map(side => (
        <FormTextField
          key={side}
          control={control}
          name={`${side}DefensiveOuts`}
          label={t('innings.label', {team: teamNames[side]})}
          inputMode="decimal"
          selectTextOnFocus
        />
      ))}
    </Card>
  );
}
