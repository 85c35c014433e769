import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import ScreenScrollView from '../../../components/layout/ScreenScrollView';
import ScreenSection from '../../../components/layout/ScreenSection';
import ErrorState from '../../../components/states/ErrorState';
import SectionHeader from '../../../components/ui/SectionHeader';
import Tag from '../../../components/ui/Tag';
import Text from '../../../components/ui/Text';
import {useEventNames} from '../../../hooks/events/useEventNames';
import {useGetWhatIf} from '../../../hooks/standings/useGetWhatIf';
import {useDebouncedValue} from '../../../hooks/ui/useDebouncedValue';
import type {
  EventView,
  GameView,
  HypotheticalScore,
  Pool,
} from '../../../services/generated/api';
import HypotheticalGameCard from './HypotheticalGameCard';
import WhatIfProjection from './WhatIfProjection';

const DEBOUNCE_MS = 250;

interface Props {
  event: EventView;
  pool: Pool;
  /** The remaining games. The score entered for a game is ignored once it leaves this list. */
  games: GameView[];
}

export default function WhatIfScenario({
  event,
  pool,
  games,
}: Props): ReactElement {
  const {t} = useTranslation('standings');
  const names = useEventNames(event.id);
  const [scoresByGameId, setScoresByGameId] = useState<
    Partial<Record<string, HypotheticalScore>>
  >({});
  const debouncedScores = useDebouncedValue(scoresByGameId, DEBOUNCE_MS);
  const scores = games.flatMap(game => debouncedScores[game.id] ?? []);
  const query = useGetWhatIf(event.id, pool.id, scores);
  const hasScores = scores.length > 0;
  const isUpdating =
    debouncedScores !== scoresByGameId ||
    (hasScores && query.isPlaceholderData);

  return (
    <>
      <ScreenSection>
        <Tag
          tone="caution"
          label={t('whatIf.warning')}
          className="self-start"
        />
      </ScreenSection>
      <ScreenScrollView>
        <SectionHeader title={t('whatIf.gamesTitle')} />
        {games.map(game => (
          <HypotheticalGameCard
            key={game.id}
            game={game}
            score={scoresByGameId[game.id]}
            names={names}
            timeZone={event.venue.timeZone}
            onChange={score =>
              setScoresByGameId(current => ({...current, [game.id]: score}))
            }
          />
        ))}
        <SectionHeader
          title={t('whatIf.resultTitle')}
          trailing={isUpdating && <Tag label={t('whatIf.updating')} />}
        />
        {!hasScores && (
          <Text color="foreground-subtle">{t('whatIf.prompt')}</Text>
        )}
        {hasScores && query.error && (
          <ErrorState error={query.error} onRetry={query.refetch} />
        )}
        {hasScores && !query.error && (
          <WhatIfProjection
            event={event}
            pool={pool}
            projection={query.data}
            names={names}
          />
        )}
      </ScreenScrollView>
    </>
  );
}
