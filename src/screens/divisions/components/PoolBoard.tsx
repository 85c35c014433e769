import {
  useDeferredValue,
  useMemo,
  type ReactElement,
  type ReactNode,
} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import ScreenScrollView from '../../../components/layout/ScreenScrollView';
import type {Pool, Team} from '../../../services/generated/api';
import {useAssignTeam} from '../hooks/useAssignTeam';
import {useTeamDrag} from '../hooks/useTeamDrag';
import DraggedTeam from './DraggedTeam';
import PoolCard from './PoolCard';

const FIRST_RENDER_GROUP_COUNT = 6;

interface Props {
  eventId: string;
  pools: Pool[];
  teams: Team[];
  isTeamFixed: (teamId: string) => boolean;
  /** Undefined makes the teams read-only. */
  onTeamPress: ((team: Team) => void) | undefined;
  onPoolEdit: ((pool: Pool) => void) | undefined;
  onRefresh: () => Promise<void>;
  header: ReactNode;
  footer: ReactNode;
}

/** A division's pools, between which teams can be dragged. */
export default function PoolBoard({
  eventId,
  pools,
  teams,
  onRefresh,
  header,
  footer,
  ...cardProps
}: Props): ReactElement {
  const {t} = useTranslation('teams');
  const drag = useTeamDrag(useAssignTeam(eventId));
  const dragControls =
    cardProps.onTeamPress && pools.length > 0 ? drag.controls : undefined;
  const withdrawnTeams = useMemo(
    () => teams.filter(team => team.isWithdrawn),
    [teams],
  );
  const groups = useMemo(
    () =>
      [undefined, ...pools]
        .map(pool => ({
          pool,
          teams: teams.filter(
            team => !team.isWithdrawn && team.poolId === (pool?.id ?? null),
          ),
        }))
        .filter(group => group.pool || group.teams.length > 0),
    [pools, teams],
  );

  // The pools of a large division render in the background after the first few.
  const groupCount = useDeferredValue(Infinity, FIRST_RENDER_GROUP_COUNT);

  return (
    <GestureHandlerRootView>
      <View ref={drag.viewportRef} collapsable={false} className="flex-1">
        <ScreenScrollView
          ref={drag.scrollViewRef}
          onScroll={drag.onScroll}
          scrollEventThrottle={16}
          onRefresh={onRefresh}>
          {header}
          {groups.slice(0, groupCount).map(group => (
            <PoolCard
              key={group.pool?.id ?? 'unassigned'}
              title={group.pool?.name ?? t('pool.unassigned')}
              dragControls={dragControls}
              draggedTeamId={
                group.teams.find(team => team.id === drag.draggedTeam?.id)?.id
              }
              isDropTarget={drag.targetPoolId === (group.pool?.id ?? null)}
              {...group}
              {...cardProps}
            />
          ))}
          {withdrawnTeams.length > 0 && (
            <PoolCard
              title={t('pool.withdrawn')}
              teams={withdrawnTeams}
              {...cardProps}
            />
          )}
          {footer}
        </ScreenScrollView>
        {drag.draggedTeam && drag.viewport && (
          <DraggedTeam
            name={drag.draggedTeam.name}
            pointerY={drag.controls.pointerY}
            viewport={drag.viewport}
          />
        )}
      </View>
    </GestureHandlerRootView>
  );
}
