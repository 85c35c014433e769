import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import TeamMonogram from '../../../components/teams/TeamMonogram';
import Text from '../../../components/ui/Text';
import type {ProjectedEntryView} from '../../../services/generated/api';
import type {EventNames} from '../../../utils/eventLookup';
import {
  formatStage,
  formatTimeAndField,
  getSideName,
} from '../../../utils/gameFormat';

interface Props {
  entry: ProjectedEntryView;
  names: EventNames;
  timeZone: string;
}

export default function ProjectedEntryRow({
  entry: {teamId, status, firstGame},
  names,
  timeZone,
}: Props): ReactElement {
  const {t} = useTranslation('standings');
  const teamName = names.getTeamName(teamId);
  const opponentSide = firstGame?.homeTeamId === teamId ? 'away' : 'home';
  return (
    <View accessible className="flex-row items-center gap-3 py-3">
      <TeamMonogram teamName={teamName} />
      <View className="flex-1">
        <Text variant="headline">{teamName}</Text>
        {firstGame && (
          <Text>{formatTimeAndField(firstGame, names, timeZone)}</Text>
        )}
        <Text variant="caption" color="foreground-subtle">
          {firstGame
            ? t('whatIf.opponent', {
                stage: formatStage(firstGame, names),
                opponent: getSideName(firstGame, opponentSide, names),
              })
            : t(`whatIf.statuses.${status}`)}
        </Text>
      </View>
    </View>
  );
}
