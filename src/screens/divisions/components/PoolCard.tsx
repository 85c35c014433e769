import Edit2 from 'iconsax-react-native/dist/esm/Edit2';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Card from '../../../components/ui/Card';
import IconButton from '../../../components/ui/IconButton';
import Tag from '../../../components/ui/Tag';
import Text from '../../../components/ui/Text';
import type {Pool, Team} from '../../../services/generated/api';
import type {DragControls} from '../hooks/useTeamDrag';
import PoolTeamRow from './PoolTeamRow';

interface Props {
  title: string;
  pool?: Pool;
  teams: Team[];
  /** Makes the card a drop zone and its teams draggable. */
  dragControls?: DragControls;
  draggedTeamId?: string;
  isDropTarget?: boolean;
  isTeamFixed: (teamId: string) => boolean;
  onTeamPress: ((team: Team) => void) | undefined;
  onPoolEdit: ((pool: Pool) => void) | undefined;
}

function PoolCard({
  title,
  pool,
  teams,
  dragControls,
  draggedTeamId,
  isDropTarget,
  isTeamFixed,
  onTeamPress,
  onPoolEdit,
}: Props): ReactElement {
  const {t} = useTranslation('teams');
  return (
    <View
      role="group"
      aria-label={title}
      collapsable={false}
      ref={view => dragControls?.registerDropZone(pool?.id ?? null, view)}>
      <Card
        variant={isDropTarget ? 'selected' : 'surface'}
        hasPadding={false}
        className="py-1 pl-4 pr-1.5">
        <View className="min-h-12 flex-row items-center">
          <View className="flex-1 flex-row flex-wrap items-center gap-x-2 py-2">
            <Text
              role="heading"
              aria-level={2}
              variant="title"
              className="max-w-full">
              {title}
            </Text>
            <Tag
              label={t('teamCount', {count: teams.length})}
              tone={isDropTarget ? 'accent' : 'neutral'}
            />
          </View>
          {pool && onPoolEdit && (
            <IconButton
              icon={Edit2}
              variant="plain"
              label={t('pool.edit', {name: title})}
              onPress={() => onPoolEdit(pool)}
            />
          )}
        </View>
        {teams.map(team => (
          <PoolTeamRow
            key={team.id}
            team={team}
            dragControls={isTeamFixed(team.id) ? undefined : dragControls}
            isDragged={team.id === draggedTeamId}
            onPress={onTeamPress}
          />
        ))}
        {teams.length === 0 && dragControls && (
          <View className="mb-3 mr-2.5 items-center rounded-field border border-dashed border-outline-strong p-4">
            <Text color="foreground-subtle">{t('pool.empty')}</Text>
          </View>
        )}
      </Card>
    </View>
  );
}

export default memo(PoolCard);
