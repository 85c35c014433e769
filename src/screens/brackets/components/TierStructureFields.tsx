import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import FormNumberField from '../../../components/form/FormNumberField';
import FormSegmentedField from '../../../components/form/FormSegmentedField';
import FormSelectField from '../../../components/form/FormSelectField';
import FormSwitchField from '../../../components/form/FormSwitchField';
import type {Team} from '../../../services/generated/api';
import type {TierFormControl} from '../../../utils/validation/tierSchema';
import PoolRanksField from './PoolRanksField';
import SeedOrderField from './SeedOrderField';

const SEEDING_KINDS = ['pool_ranks', 'overall_ranks', 'seed_order'] as const;
const FORMAT_KINDS = ['single_elimination', 'double_elimination'] as const;

interface Props {
  control: TierFormControl;
  /** The teams of the tier's division. */
  teams: Team[];
}

export default function TierStructureFields({
  control,
  teams,
}: Props): ReactElement {
  const {t} = useTranslation('tiers', {keyPrefix: 'editor'});
  const [seedingKind, formatKind] = useWatch({
    control,
    name: ['seeding.kind', 'format.kind'],
  });
  return (
    <>
      <FormSelectField
        control={control}
        name="seeding.kind"
        label={t('seedingKind')}
        options={SEEDING_KINDS.map(value => ({
          value,
          label: t(`seedingKinds.${value}`),
          description: t(`seedingHints.${value}`),
        }))}
      />
      {seedingKind === 'pool_ranks' && (
        <>
          <PoolRanksField control={control} teams={teams} />
          <FormSwitchField
            control={control}
            name="seeding.isOrderedByRecord"
            label={t('isOrderedByRecord')}
            hint={t('isOrderedByRecordHint')}
          />
        </>
      )}
      {seedingKind === 'overall_ranks' && (
        <View className="flex-row gap-3">
          <FormNumberField
            control={control}
            name="seeding.firstRank"
            label={t('firstRank')}
            className="flex-1"
          />
          <FormNumberField
            control={control}
            name="seeding.lastRank"
            label={t('lastRank')}
            className="flex-1"
          />
        </View>
      )}
      {seedingKind === 'seed_order' && (
        <SeedOrderField control={control} teams={teams} />
      )}
      <FormNumberField
        control={control}
        name="size"
        label={t('size')}
        placeholder={t('sizePlaceholder')}
        hint={seedingKind === 'pool_ranks' ? t('sizeHint') : undefined}
      />
      <FormSegmentedField
        control={control}
        name="format.kind"
        label={t('format')}
        hint={t(`formatHints.${formatKind}`)}
        options={FORMAT_KINDS.map(value => ({
          value,
          label: t(`formatKinds.${value}`),
        }))}
      />
      {formatKind === 'single_elimination' && (
        <FormSwitchField
          control={control}
          name="format.hasThirdPlaceGame"
          label={t('hasThirdPlaceGame')}
        />
      )}
    </>
  );
}
