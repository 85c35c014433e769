import {memo, type ReactElement} from 'react';
import {View} from 'react-native';
import TeamMonogram from '../../../components/teams/TeamMonogram';
import Divider from '../../../components/ui/Divider';
import ListRow from '../../../components/ui/ListRow';
import type {Team} from '../../../services/generated/api';
import {useIsLargeText} from '../../../theme/useIsLargeText';
import {joinClasses} from '../../../utils/joinClasses';
import {joinDetails} from '../../../utils/joinDetails';
import type {DragControls} from '../hooks/useTeamDrag';
import DragHandle from './DragHandle';

interface Props {
  team: Team;
  dragControls: DragControls | undefined;
  isDragged: boolean;
  onPress: ((team: Team) => void) | undefined;
}

function PoolTeamRow({
  team,
  dragControls,
  isDragged,
  onPress,
}: Props): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <View className="pr-2.5">
      <Divider />
      <View
        className={joinClasses(
          isDragged ? 'opacity-30' : 'opacity-100',
          dragControls && '-mr-2.5',
        )}>
        <ListRow
          title={team.name}
          subtitle={joinDetails(team.club, team.city)}
          leading={!isLargeText && <TeamMonogram teamName={team.name} />}
          trailing={
            dragControls && <DragHandle team={team} controls={dragControls} />
          }
          onPress={onPress && (() => onPress(team))}
        />
      </View>
    </View>
  );
}

export default memo(PoolTeamRow);
