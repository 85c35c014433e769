import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Banner from '../../../components/ui/Banner';
import Text from '../../../components/ui/Text';
import type {EventView, Team} from '../../../services/generated/api';
import {listTeamsBelowGameCount} from '../../../utils/listTeamsBelowGameCount';
import type {DivisionGames} from '../hooks/useDivisionGames';

interface Props {
  event: EventView;
  /** The division's teams that are not withdrawn. */
  teams: Team[];
  poolCount: number;
  games: DivisionGames;
}

/** Says what the director can or must do next in the division. */
export default function DivisionNotice({
  event,
  teams,
  poolCount,
  games,
}: Props): ReactElement | null {
  const {t} = useTranslation('teams');
  const navigation = useNavigation();
  const dryRunAction = {
    label: t('notices.openDryRun'),
    onPress: () => navigation.navigate('DryRun', {eventId: event.id}),
  };

  if (event.state === 'complete') {
    return <Banner tone="neutral" message={t('notices.closed')} />;
  }
  if (poolCount === 0 || teams.length === 0) {
    return null;
  }
  if (!games.hasActiveGames) {
    return (
      <Text variant="caption" color="foreground-subtle" className="px-1">
        {t('notices.dragHint')}
      </Text>
    );
  }

  const lateTeams = teams.filter(
    team => games.getTeamGames(team.id).length === 0,
  );
  if (lateTeams.length > 0) {
    const hasPools = lateTeams.every(team => team.poolId);
    return (
      <Banner
        tone="caution"
        title={t('notices.missingGamesTitle', {
          count: lateTeams.length,
          name: lateTeams[0]?.name,
        })}
        message={t(
          hasPools
            ? 'notices.missingGamesMessage'
            : 'notices.missingPoolMessage',
        )}
        action={hasPools ? dryRunAction : undefined}
      />
    );
  }

  const shortTeams = listTeamsBelowGameCount({...event, teams}, games.allGames);
  if (shortTeams.length > 0) {
    return (
      <Banner
        tone="caution"
        title={t('notices.shortTitle', {
          count: shortTeams.length,
          name: shortTeams[0]?.name,
        })}
        message={t('notices.missingGamesMessage')}
        action={dryRunAction}
      />
    );
  }
  return event.state === 'draft' ? (
    <Banner
      title={t('notices.builtTitle')}
      message={t('notices.builtMessage')}
      action={dryRunAction}
    />
  ) : null;
}
