import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import ConfirmSheet from '../../../components/sheets/ConfirmSheet';
import Banner from '../../../components/ui/Banner';
import {useEventLookup} from '../../../hooks/events/useEventLookup';
import {useDrawRuling} from '../../../hooks/standings/useDrawRuling';
import {describeError} from '../../../refusals/describeError';
import type {Criterion} from '../../../services/generated/api';
import {formatList} from '../../../utils/formatList';
import {formatCriterion} from '../../../utils/rules/formatTiebreakers';
import {formatTeamNames} from '../../../utils/standings/formatStandings';
import {createSkipRulings, type Tie} from '../ties';

interface Props {
  eventId: string;
  tie: Tie;
  /** The criterion of the tie's last step. */
  criterion: Criterion;
  onClose: () => void;
}

export default function RandomDrawSheet({
  eventId,
  tie,
  criterion,
  onClose,
}: Props): ReactElement {
  const {t} = useTranslation('rulings');
  const {divisionId, teamIds, steps} = tie;
  const lookup = useEventLookup(eventId);
  const drawRuling = useDrawRuling(eventId);
  const skippedNames = steps
    .slice(0, -1)
    .map(step => formatCriterion(step.criterion));

  function drawOrder(): void {
    drawRuling.mutate(
      [
        ...createSkipRulings(tie, steps.length - 1),
        {divisionId, criterion, teamIds, method: 'random_draw'},
      ],
      {onSuccess: onClose},
    );
  }

  return (
    <ConfirmSheet
      isOpen
      title={t('drawTitle')}
      message={t('drawMessage', {teams: formatTeamNames(teamIds, lookup)})}
      confirmLabel={t('drawConfirm')}
      isLoading={drawRuling.isPending}
      error={
        drawRuling.error ? describeError(drawRuling.error, lookup) : undefined
      }
      onConfirm={drawOrder}
      onClose={onClose}>
      {skippedNames.length > 0 && (
        <Banner message={t('drawSkips', {steps: formatList(skippedNames)})} />
      )}
    </ConfirmSheet>
  );
}
