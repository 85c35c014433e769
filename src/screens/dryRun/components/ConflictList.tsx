import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import ListCard from '../../../components/ui/ListCard';
import ListRow from '../../../components/ui/ListRow';
import type {Conflict} from '../../../services/generated/api';
import {describeConflict} from '../../../utils/describeConflict';
import type {EventLookup} from '../../../utils/eventLookup';
import {groupBy} from '../../../utils/groupBy';
import {CONFLICT_KINDS} from '../conflictKinds';
import ConflictSheet from './ConflictSheet';

interface Props {
  eventId: string;
  conflicts: Conflict[];
  lookup: EventLookup;
}

/** One row per kind of conflict. A row opens its conflicts and the way to fix them. */
export default function ConflictList({
  eventId,
  conflicts,
  lookup,
}: Props): ReactElement | null {
  const {t} = useTranslation('scheduling');
  const [openKind, setOpenKind] = useState<Conflict['kind']>();
  const groups = [...groupBy(conflicts, conflict => conflict.kind)].map(
    ([kind, members]) => ({
      kind,
      members,
      text:
        members.length === 1 && members[0]
          ? describeConflict(members[0], lookup)
          : {
              title: t(`conflicts.${kind}.group`, {count: members.length}),
              subtitle: t(`conflicts.${kind}.help`),
            },
    }),
  );
  const openGroup = groups.find(({kind}) => kind === openKind);

  if (groups.length === 0) {
    return null;
  }
  return (
    <>
      <ListCard>
        {groups.map(({kind, text}) => (
          <ListRow
            key={kind}
            {...text}
            icon={CONFLICT_KINDS[kind].icon}
            tone={kind === 'unscheduled_game' ? 'danger' : 'caution'}
            onPress={() => setOpenKind(kind)}
          />
        ))}
      </ListCard>
      {openGroup && (
        <ConflictSheet
          eventId={eventId}
          kind={openGroup.kind}
          title={openGroup.text.title}
          conflicts={openGroup.members}
          lookup={lookup}
          onClose={() => setOpenKind(undefined)}
        />
      )}
    </>
  );
}
