import type {ReactElement} from 'react';
import {View} from 'react-native';

import {useIsLargeText} from '../../theme/useIsLargeText';
import {moveItem} from '../../utils/moveItem';
import ReorderButtons from '../rules/ReorderButtons';
import ListCard from '../ui/ListCard';
import ListRow from '../ui/ListRow';
import StepNumber from '../ui/StepNumber';

interface Props {
  teamIds: string[];
  getTeamName: (teamId: string) => string;
  firstRank?: number;
  onChange: (teamIds: string[]) => void;
}

/** Ranked teams with buttons that move each one up or down. */
export default function TeamOrderList({
  teamIds,
  getTeamName,
  firstRank = 1,
  onChange,
}: Props): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <ListCard>
      {teamIds.map((teamId, index) => (
        <View
          key={teamId}
          className="flex-row flex-wrap items-center justify-end gap-x-2 py-1">
          <View className={isLargeText ? 'w-full' : 'flex-1'}>
            <ListRow
              title={getTeamName(teamId)}
              leading={<StepNumber value={firstRank + index} />}
            />
          </View>
          <ReorderButtons
            name={getTeamName(teamId)}
            index={index}
            itemCount={teamIds.length}
            onMove={toIndex => onChange(moveItem(teamIds, index, toIndex))}
          />
        </View>
      ))}
    </ListCard>
  );
}
