import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Screen from '../../components/layout/Screen';
import QueryState from '../../components/states/QueryState';
import SkeletonCards from '../../components/states/SkeletonCards';
import {showToast} from '../../components/ui/showToast';
import {useGetEvent} from '../../hooks/events/useGetEvent';
import {useUnsavedChangesGuard} from '../../hooks/ui/useUnsavedChangesGuard';
import type {ScreenProps} from '../../navigation/types';
import type {ImportPreview} from '../../services/generated/api';
import PasteStep from './components/PasteStep';
import PreviewStep from './components/PreviewStep';
import type {ImportDraft} from './useImportChoices';

export default function ImportTeamsScreen({
  route,
  navigation,
}: ScreenProps<'ImportTeams'>): ReactElement {
  const {eventId} = route.params;
  const {t} = useTranslation('import');
  const eventQuery = useGetEvent(eventId);
  const [text, setText] = useState('');
  const [draft, setDraft] = useState<ImportDraft>();
  const [isPreviewing, setIsPreviewing] = useState(false);
  const {guardSheet, leaveScreen} = useUnsavedChangesGuard(text !== '');

  function showPreview(previewedDraft: ImportDraft): void {
    setDraft(previewedDraft);
    setIsPreviewing(true);
  }

  function showImportedTeams({rows, teamCount}: ImportPreview): void {
    const divisionId =
      rows.find(row => row.errors.length === 0)?.divisionId ?? undefined;
    showToast(t('imported', {count: teamCount}), 'success');
    leaveScreen(() => navigation.popTo('Divisions', {eventId, divisionId}));
  }

  return (
    <Screen title={t('title')} subtitle={t('subtitle')}>
      <QueryState query={eventQuery} skeleton={<SkeletonCards cardCount={2} />}>
        {event =>
          draft && isPreviewing ? (
            <PreviewStep
              event={event}
              draft={draft}
              onDraftChange={setDraft}
              onEditText={() => setIsPreviewing(false)}
              onImported={showImportedTeams}
            />
          ) : (
            <PasteStep
              eventId={eventId}
              text={text}
              previousRequest={draft?.request}
              onTextChange={setText}
              onPreview={showPreview}
            />
          )
        }
      </QueryState>
      {guardSheet}
    </Screen>
  );
}
