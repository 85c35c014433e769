import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import Sheet from '../../../components/sheets/Sheet';
import Button from '../../../components/ui/Button';
import ListRow from '../../../components/ui/ListRow';
import Text from '../../../components/ui/Text';
import type {Conflict} from '../../../services/generated/api';
import {
  describeConflict,
  type ConflictText,
} from '../../../utils/describeConflict';
import type {EventLookup} from '../../../utils/eventLookup';
import {CONFLICT_KINDS} from '../conflictKinds';
import PagedListCard from './PagedListCard';

/** Keeps the button below the list in view on a small phone. */
const FIRST_PAGE_SIZE = 5;

interface Props {
  eventId: string;
  kind: Conflict['kind'];
  title: string;
  conflicts: Conflict[];
  lookup: EventLookup;
  onClose: () => void;
}

export default function ConflictSheet({
  eventId,
  kind,
  title,
  conflicts,
  lookup,
  onClose,
}: Props): ReactElement {
  const {t} = useTranslation('scheduling');
  const navigation = useNavigation();
  const {route} = CONFLICT_KINDS[kind];
  const texts = conflicts.map(conflict => describeConflict(conflict, lookup));
  // A title that names no team and is the same for every game only repeats the title of the sheet.
  const showsRowTitles =
    conflicts.some(conflict => 'teamId' in conflict) ||
    new Set(texts.map(text => text.title)).size > 1;

  function openFix(): void {
    onClose();
    if (route === 'Divisions' || route === 'Tiers') {
      const [subject] = conflicts.map(conflict =>
        'gameId' in conflict
          ? lookup.getGame(conflict.gameId)
          : lookup.getTeam(conflict.teamId),
      );
      navigation.navigate(route, {eventId, divisionId: subject?.divisionId});
    } else {
      navigation.navigate(route, {eventId});
    }
  }

  function renderRow(text: ConflictText, index: number): ReactElement {
    return showsRowTitles ? (
      <ListRow key={index} {...text} />
    ) : (
      <Text key={index} className="py-3">
        {text.subtitle}
      </Text>
    );
  }

  return (
    <Sheet
      isOpen
      title={title}
      subtitle={t(`conflicts.${kind}.help`)}
      onClose={onClose}>
      <PagedListCard
        items={texts}
        firstPageSize={FIRST_PAGE_SIZE}
        renderRow={renderRow}
      />
      <Button label={t(`fixes.${route}`)} onPress={openFix} />
    </Sheet>
  );
}
