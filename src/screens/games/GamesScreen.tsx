import {usePreventRemove} from '@react-navigation/native';
import Add from 'iconsax-react-native/dist/esm/Add';
import ArrowSwapHorizontal from 'iconsax-react-native/dist/esm/ArrowSwapHorizontal';
import {useCallback, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import ActionBar from '../../components/layout/ActionBar';
import Screen from '../../components/layout/Screen';
import QueryState from '../../components/states/QueryState';
import Button from '../../components/ui/Button';
import IconButton from '../../components/ui/IconButton';
import {useEventWithGames} from '../../hooks/events/useEventWithGames';
import {useGetEvent} from '../../hooks/events/useGetEvent';
import type {ScreenProps} from '../../navigation/types';
import DirectorGameList from './components/DirectorGameList';

const MAX_SELECTED_COUNT = 2;

export default function GamesScreen({
  route,
  navigation,
}: ScreenProps<'Games'>): ReactElement {
  const {eventId} = route.params;
  const {t} = useTranslation(['results', 'common']);
  const query = useEventWithGames(useGetEvent(eventId));
  // Undefined outside selection mode.
  const [selectedIds, setSelectedIds] = useState<string[]>();
  const canEdit =
    query.data?.event.state !== 'complete' && Boolean(query.data?.games.length);

  usePreventRemove(selectedIds !== undefined, () => setSelectedIds(undefined));

  const toggleGame = useCallback((gameId: string) => {
    setSelectedIds((ids = []) =>
      ids.includes(gameId)
        ? ids.filter(id => id !== gameId)
        : [...ids, gameId].slice(-MAX_SELECTED_COUNT),
    );
  }, []);

  function editSelectedGames(): void {
    const [gameId, secondGameId] = selectedIds ?? [];
    if (gameId) {
      setSelectedIds(undefined);
      navigation.navigate('GameEdit', {eventId, gameId, secondGameId});
    }
  }

  return (
    <Screen
      title={t('games.title')}
      subtitle={selectedIds ? t('games.selectionHint') : query.data?.event.name}
      headerRight={
        canEdit &&
        !selectedIds && (
          <View className="flex-row gap-2">
            <IconButton
              icon={ArrowSwapHorizontal}
              label={t('games.select')}
              onPress={() => setSelectedIds([])}
            />
            <IconButton
              icon={Add}
              label={t('games.add')}
              onPress={() => navigation.navigate('GameCreate', {eventId})}
            />
          </View>
        )
      }>
      <QueryState query={query}>
        {({event, games}) => (
          <DirectorGameList
            event={event}
            games={games}
            selectedIds={selectedIds}
            onToggleGame={toggleGame}
            onRefresh={query.refetch}
          />
        )}
      </QueryState>
      {selectedIds && (
        <ActionBar>
          <Button
            label={t('common:actions.cancel')}
            variant="secondary"
            onPress={() => setSelectedIds(undefined)}
          />
          <Button
            label={t('games.moveSelected', {count: selectedIds.length})}
            isDisabled={selectedIds.length === 0}
            onPress={editSelectedGames}
            className="grow"
          />
        </ActionBar>
      )}
    </Screen>
  );
}
