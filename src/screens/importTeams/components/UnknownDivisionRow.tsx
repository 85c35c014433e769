import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import DivisionFormSheet from '../../../components/divisions/DivisionFormSheet';
import OptionSheet from '../../../components/sheets/OptionSheet';
import Chip from '../../../components/ui/Chip';
import ListRow from '../../../components/ui/ListRow';
import type {
  DivisionTarget,
  EventView,
  Sport,
  UnknownDivision,
} from '../../../services/generated/api';
import {SPORTS} from '../../../utils/sports';

/** With more divisions than this, only the similar ones and the chosen one have a chip. */
const MAX_CHIP_COUNT = 4;

interface Props {
  event: EventView;
  division: UnknownDivision;
  onChoose: (target: DivisionTarget) => void;
}

export default function UnknownDivisionRow({
  event,
  division,
  onChoose,
}: Props): ReactElement {
  const {t} = useTranslation(['import', 'teams', 'common']);
  const [openSheet, setOpenSheet] = useState<'choose' | 'create'>();
  const {target, similarDivisionIds} = division;
  const name = division.name || t('divisions.unnamed');
  const chosenId = target?.kind === 'existing' ? target.divisionId : undefined;
  const chipDivisions = event.divisions.filter(
    ({id}) =>
      event.divisions.length <= MAX_CHIP_COUNT ||
      id === chosenId ||
      similarDivisionIds.includes(id),
  );
  const chooseExisting = (divisionId: string): void =>
    onChoose({kind: 'existing', divisionId});
  const closeSheet = (): void => setOpenSheet(undefined);
  const getLabelProps = (
    label: string,
  ): {label: string; accessibilityLabel: string} => ({
    label,
    accessibilityLabel: t('divisions.choiceLabel', {choice: label, name}),
  });

  function formatCreateLabel(sport: Sport): string {
    if (division.sport) {
      return t('divisions.create');
    }
    return event.divisions.length > 0
      ? t(`divisions.createAs.${sport}`)
      : t(`common:sports.${sport}`);
  }

  return (
    <View className="pb-3">
      <ListRow
        title={name}
        value={t('teams:teamCount', {count: division.teamCount})}
      />
      <View className="flex-row flex-wrap gap-2">
        {division.name ? (
          (division.sport ? [division.sport] : SPORTS).map(sport => (
            <Chip
              key={sport}
              {...getLabelProps(formatCreateLabel(sport))}
              isSelected={target?.kind === 'new' && target.sport === sport}
              onPress={() => onChoose({kind: 'new', sport})}
            />
          ))
        ) : (
          <Chip
            kind="action"
            label={t('teams:add.division')}
            onPress={() => setOpenSheet('create')}
          />
        )}
        {chipDivisions.map(({id, name: divisionName}) => (
          <Chip
            key={id}
            {...getLabelProps(t('divisions.use', {name: divisionName}))}
            isSelected={id === chosenId}
            onPress={() => chooseExisting(id)}
          />
        ))}
        {chipDivisions.length < event.divisions.length && (
          <Chip
            kind="menu"
            {...getLabelProps(t('divisions.other'))}
            onPress={() => setOpenSheet('choose')}
          />
        )}
      </View>
      <OptionSheet
        isOpen={openSheet === 'choose'}
        title={name}
        options={event.divisions.map(other => ({
          value: other.id,
          label: other.name,
        }))}
        value={chosenId}
        onSelect={chooseExisting}
        onClose={closeSheet}
      />
      {openSheet === 'create' && (
        <DivisionFormSheet
          event={event}
          onCreated={chooseExisting}
          onClose={closeSheet}
        />
      )}
    </View>
  );
}
