import {useNavigation} from '@react-navigation/native';
import More from 'iconsax-react-native/dist/esm/More';
import {type ReactElement, useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import BracketDiagram from '../../../components/brackets/BracketDiagram';
import TierHeader from '../../../components/brackets/TierHeader';
import Banner from '../../../components/ui/Banner';
import IconButton from '../../../components/ui/IconButton';
import ListCard from '../../../components/ui/ListCard';
import ListRow from '../../../components/ui/ListRow';
import Text from '../../../components/ui/Text';
import type {
  EventView,
  TierBracketView,
  TierView,
} from '../../../services/generated/api';
import {hasLockedSlot} from '../../../utils/brackets/bracketSelectors';
import type {EventNames} from '../../../utils/eventLookup';
import {formatList} from '../../../utils/formatList';
import TierActionSheets, {type TierSheetName} from './TierActionSheets';

interface Props {
  event: EventView;
  tier: TierView;
  bracket: TierBracketView | undefined;
  names: EventNames;
}

export default function DirectorTierSection({
  event,
  tier,
  bracket,
  names,
}: Props): ReactElement {
  const {t} = useTranslation('tiers');
  const navigation = useNavigation();
  const [openSheet, setOpenSheet] = useState<TierSheetName>();
  const eventId = event.id;
  const isEditable = event.state !== 'complete';
  const games = bracket?.games ?? [];
  const lockedLabels = games
    .filter(hasLockedSlot)
    .map(game => game.label ?? '');
  const openAssignment = useCallback(
    (gameId: string) =>
      navigation.navigate('BracketSlotAssignment', {eventId, gameId}),
    [navigation, eventId],
  );

  return (
    <View className="gap-3 pb-3">
      <TierHeader
        event={event}
        tier={tier}
        trailing={
          isEditable && (
            <IconButton
              icon={More}
              label={t('list.options', {name: tier.name})}
              onPress={() => setOpenSheet('menu')}
            />
          )
        }
      />
      {isEditable && bracket?.isOutdated && !bracket.hasStarted && (
        <Banner
          tone="caution"
          title={t('list.outdatedTitle')}
          message={t('list.outdatedMessage', {name: tier.name})}
          action={{
            label: t('list.redraw'),
            onPress: () => setOpenSheet('redraw'),
          }}
        />
      )}
      {isEditable && lockedLabels.length > 0 && (
        <Banner
          title={t('list.overridesTitle')}
          message={t('list.overridesMessage', {
            count: lockedLabels.length,
            labels: formatList(lockedLabels),
          })}
        />
      )}
      <BracketDiagram
        games={games}
        names={names}
        timeZone={event.venue.timeZone}
        onGamePress={isEditable ? openAssignment : undefined}
      />
      {isEditable && games.length > 0 && (
        <Text variant="caption" color="foreground-subtle">
          {t('list.tapHint')}
        </Text>
      )}
      {isEditable && games.length === 0 && (
        <ListCard>
          <ListRow
            title={t('list.noGames')}
            value={bracket && t('teamCount', {count: bracket.teamCount})}
            subtitle={t('list.needsDryRun')}
            onPress={() => navigation.navigate('DryRun', {eventId})}
          />
        </ListCard>
      )}
      <TierActionSheets
        eventId={eventId}
        tier={tier}
        bracket={bracket}
        openSheet={openSheet}
        onSheetChange={setOpenSheet}
      />
    </View>
  );
}
