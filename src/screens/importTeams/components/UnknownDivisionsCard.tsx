import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Button from '../../../components/ui/Button';
import ListCard from '../../../components/ui/ListCard';
import SectionHeader from '../../../components/ui/SectionHeader';
import Text from '../../../components/ui/Text';
import type {
  DivisionChoice,
  EventView,
  Sport,
  UnknownDivision,
} from '../../../services/generated/api';
import {SPORTS} from '../../../utils/sports';
import UnknownDivisionRow from './UnknownDivisionRow';

const MAX_VISIBLE_COUNT = 40;

interface Props {
  event: EventView;
  divisions: UnknownDivision[];
  onChoose: (choices: DivisionChoice[]) => void;
}

export default function UnknownDivisionsCard({
  event,
  divisions,
  onChoose,
}: Props): ReactElement {
  const {t} = useTranslation('import');
  const undecidedDivisions = divisions.filter(
    ({name, target}) => name && !target,
  );
  const needsSport = undecidedDivisions.some(({sport}) => !sport);
  const hiddenCount = divisions.length - MAX_VISIBLE_COUNT;

  function createUndecidedDivisions(defaultSport?: Sport): void {
    onChoose(
      undecidedDivisions.flatMap(division => {
        const sport = division.sport ?? defaultSport;
        return sport ? {name: division.name, target: {kind: 'new', sport}} : [];
      }),
    );
  }

  return (
    <ListCard>
      <View className="gap-2.5 pb-3 pt-1.5">
        <SectionHeader
          title={t(
            event.divisions.length > 0
              ? 'divisions.title'
              : 'divisions.newTitle',
            {count: divisions.length},
          )}
        />
        {divisions.some(({target}) => !target) && (
          <Text variant="caption" color="foreground-subtle" className="-mt-2">
            {t(needsSport ? 'divisions.chooseSport' : 'divisions.chooseTarget')}
          </Text>
        )}
        {undecidedDivisions.length > 1 && (
          <View className="flex-row flex-wrap gap-2">
            {(needsSport ? SPORTS : [undefined]).map(sport => (
              <Button
                key={sport ?? 'derived'}
                label={
                  sport
                    ? t(`divisions.createAllAs.${sport}`)
                    : t('divisions.createAll', {
                        count: undecidedDivisions.length,
                      })
                }
                size="small"
                className="grow"
                onPress={() => createUndecidedDivisions(sport)}
              />
            ))}
          </View>
        )}
      </View>
      {divisions.slice(0, MAX_VISIBLE_COUNT).map(division => (
        <UnknownDivisionRow
          key={division.name}
          event={event}
          division={division}
          onChoose={target => onChoose([{name: division.name, target}])}
        />
      ))}
      {hiddenCount > 0 && (
        <Text variant="caption" color="foreground-subtle" className="py-3">
          {t('divisions.hidden', {count: hiddenCount})}
        </Text>
      )}
    </ListCard>
  );
}
