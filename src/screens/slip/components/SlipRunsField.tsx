import {useId, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Side} from '../../../services/generated/api';
import {getRunsLabelClass} from '../../../theme/getRunsLabelClass';
import {joinClasses} from '../../../utils/joinClasses';
import {stepRuns} from '../../../utils/validation/scoreSchema';
import type {SlipField} from '../hooks/useSlipScoreForm';
import SlipFieldError from './SlipFieldError';
import SlipIcon from './SlipIcon';
import SlipMonogram from './SlipMonogram';

const STEP_BUTTON_CLASS =
  'flex h-14 w-14 shrink-0 touch-manipulation items-center justify-center rounded-full active:opacity-60';

interface Props extends SlipField {
  side: Side;
  teamName: string;
}

export default function SlipRunsField({
  side,
  teamName,
  value,
  error,
  onChange,
}: Props): ReactElement {
  const {t} = useTranslation('scoreForm');
  const errorId = useId();
  return (
    <div className="flex flex-wrap items-center justify-end gap-2 py-3 first:pt-0 last:pb-1">
      <div
        className={joinClasses(
          'flex max-w-full items-center gap-2.5 break-words',
          getRunsLabelClass(teamName),
        )}>
        <SlipMonogram teamName={teamName} />
        <div className="min-w-0">
          <p className="font-semibold text-headline">{teamName}</p>
          <p className="text-caption text-foreground-subtle">
            {t(`sides.${side}`)}
          </p>
        </div>
      </div>
      <div className="flex items-center gap-1">
        <button
          type="button"
          aria-label={t('runs.decrease', {team: teamName})}
          onClick={() => onChange(stepRuns(value, -1))}
          className={joinClasses(STEP_BUTTON_CLASS, 'bg-surface-variant')}>
          <SlipIcon name="minus" />
        </button>
        <input
          aria-label={t('runs.label', {team: teamName})}
          aria-invalid={error !== undefined}
          aria-describedby={error && errorId}
          inputMode="numeric"
          autoComplete="off"
          value={value}
          onChange={event => onChange(event.target.value)}
          onFocus={event => event.target.select()}
          className={joinClasses(
            'min-h-14 w-[2em] rounded-field border bg-transparent text-center font-bold text-display',
            error
              ? 'border-danger-text'
              : 'border-transparent focus:border-foreground',
          )}
        />
        <button
          type="button"
          aria-label={t('runs.increase', {team: teamName})}
          onClick={() => onChange(stepRuns(value, 1))}
          className={joinClasses(
            STEP_BUTTON_CLASS,
            'bg-foreground text-background',
          )}>
          <SlipIcon name="plus" />
        </button>
      </div>
      <SlipFieldError id={errorId} error={error} />
    </div>
  );
}
