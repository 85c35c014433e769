import ArrowSwapVertical from 'iconsax-react-native/dist/esm/ArrowSwapVertical';
import Edit2 from 'iconsax-react-native/dist/esm/Edit2';
import LogoutCurve from 'iconsax-react-native/dist/esm/LogoutCurve';
import Repeat from 'iconsax-react-native/dist/esm/Repeat';
import Trash from 'iconsax-react-native/dist/esm/Trash';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import ActionSheet from '../../../components/sheets/ActionSheet';
import {useEventNames} from '../../../hooks/events/useEventNames';
import type {EventView, Team} from '../../../services/generated/api';
import {joinDetails} from '../../../utils/joinDetails';
import {useDivisionGames} from '../hooks/useDivisionGames';
import type {TeamSheetKind} from './SetupSheet';

interface Props {
  event: EventView;
  team: Team;
  onSelect: (kind: TeamSheetKind) => void;
  onClose: () => void;
}

export default function TeamActionsSheet({
  event,
  team,
  onSelect,
  onClose,
}: Props): ReactElement {
  const {t} = useTranslation('teams');
  const names = useEventNames(event.id);
  const games = useDivisionGames(event.id, team.divisionId);
  const hasGames = games.getTeamGames(team.id).length > 0;
  const hasDestination = event.pools.length > 0 || event.divisions.length > 1;
  const canMove =
    !team.isWithdrawn && hasDestination && !games.hasActiveTeamGames(team.id);
  const canWithdraw = !team.isWithdrawn && hasGames;

  const actions = [
    canMove && {
      label: t('team.move'),
      description: t('team.moveHint'),
      icon: ArrowSwapVertical,
      onPress: () => onSelect('moveTeam'),
    },
    {
      label: t('team.edit'),
      description: t('team.editHint'),
      icon: Edit2,
      onPress: () => onSelect('editTeam'),
    },
    canWithdraw &&
      !games.hasPlayed(team.id) && {
        label: t('team.replace'),
        description: t('team.replaceHint'),
        icon: Repeat,
        onPress: () => onSelect('replaceTeam'),
      },
    canWithdraw && {
      label: t('team.withdraw'),
      description: t('team.withdrawHint'),
      icon: LogoutCurve,
      isDestructive: true,
      onPress: () => onSelect('withdrawTeam'),
    },
    !hasGames && {
      label: t('team.delete'),
      icon: Trash,
      isDestructive: true,
      onPress: () => onSelect('deleteTeam'),
    },
  ];

  return (
    <ActionSheet
      isOpen
      title={team.name}
      subtitle={joinDetails(
        names.getDivisionName(team.divisionId),
        team.isWithdrawn ? t('pool.withdrawn') : names.getPoolName(team.poolId),
      )}
      actions={actions.filter(action => action !== false)}
      onClose={onClose}
    />
  );
}
