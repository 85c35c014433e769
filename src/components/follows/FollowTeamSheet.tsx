import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useEventNames} from '../../hooks/events/useEventNames';
import {useFollowTeam} from '../../hooks/follows/useFollowTeam';
import {useSheetDismissal} from '../../hooks/ui/useSheetDismissal';
import type {EventView} from '../../services/generated/api';
import {joinDetails} from '../../utils/joinDetails';
import {listActiveTeamsByName} from '../../utils/listActiveTeamsByName';
import OptionList from '../fields/OptionList';
import Sheet from '../sheets/Sheet';
import TeamMonogram from '../teams/TeamMonogram';

interface Props {
  event: EventView;
  onFollowed?: () => void;
  onClose: () => void;
}

/** Lists the event's teams and follows the chosen one. It is open while mounted. */
export default function FollowTeamSheet({
  event,
  onFollowed,
  onClose,
}: Props): ReactElement {
  const {t} = useTranslation('follows', {keyPrefix: 'picker'});
  const names = useEventNames(event.id);
  const followTeam = useFollowTeam(event.id);
  const dismissal = useSheetDismissal();

  function selectTeam(teamId: string): void {
    dismissal.runAfterDismissal(async () => {
      onClose();
      await followTeam({id: teamId, name: names.getTeamName(teamId)});
      onFollowed?.();
    });
  }

  return (
    <Sheet
      isOpen
      title={t('title')}
      subtitle={t('message')}
      dismissal={dismissal}
      onClose={onClose}>
      <OptionList
        options={listActiveTeamsByName(event.teams).map(team => ({
          value: team.id,
          label: team.name,
          description: joinDetails(
            names.getDivisionName(team.divisionId),
            team.club,
            team.city,
          ),
          leading: <TeamMonogram teamName={team.name} />,
        }))}
        selectedValues={[]}
        onSelect={selectTeam}
      />
    </Sheet>
  );
}
