import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';

import Banner from '../../../components/ui/Banner';
import {useEventLookup} from '../../../hooks/events/useEventLookup';
import {useContentPadding} from '../../../hooks/ui/useContentPadding';
import {describeError} from '../../../refusals/describeError';
import type {ApiError} from '../../../services/ApiError';
import type {Conflict} from '../../../services/generated/api';
import {describeConflict} from '../../../utils/describeConflict';

interface Props {
  eventId: string;
  error: ApiError | null;
  conflicts?: Conflict[];
}

/** The refusal or the warnings of a move. It stays next to the Save button. */
export default function MoveFeedback({
  eventId,
  error,
  conflicts = [],
}: Props): ReactElement {
  const {t} = useTranslation('moves');
  const {paddingHorizontal} = useContentPadding();
  const lookup = useEventLookup(eventId);
  const isRefused = error?.isTransient === false;
  const warnings = new Set(
    conflicts.map(conflict => describeConflict(conflict, lookup).title),
  );

  return (
    <ScrollView
      tabIndex={0}
      className="max-h-[35%] shrink-0 grow-0"
      contentContainerStyle={{gap: 8, paddingTop: 10, paddingHorizontal}}>
      {isRefused && (
        <Banner
          tone="danger"
          title={t('check.refusedTitle')}
          message={describeError(error, lookup)}
        />
      )}
      {error?.isTransient && (
        <Banner tone="caution" message={t('check.unavailable')} />
      )}
      {!error && warnings.size > 0 && (
        <Banner
          tone="caution"
          title={t('check.warningTitle')}
          message={[...warnings].join('\n')}
        />
      )}
    </ScrollView>
  );
}
