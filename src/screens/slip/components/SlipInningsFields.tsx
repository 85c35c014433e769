import {useId, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {SIDES, type TeamNames} from '../../../utils/gameResult';
import {joinClasses} from '../../../utils/joinClasses';
import type {SlipScoreFormState} from '../hooks/useSlipScoreForm';
import SlipFieldError from './SlipFieldError';

interface Props {
  teamNames: TeamNames;
  getField: SlipScoreFormState['getField'];
}

export default function SlipInningsFields({
  teamNames,
  getField,
}: Props): ReactElement {
  const {t} = useTranslation('scoreForm');
  const errorId = useId();
  return (
    <div className="flex flex-col gap-2 rounded-field bg-background p-4">
      <h3 className="font-semibold text-headline">{t('innings.title')}</h3>
      <p className="text-caption text-foreground-subtle">{t('innings.hint')}</p>
      {SIDES.map(side => {
        const {value, error, onChange} = getField(`${side}DefensiveOuts`);
        return (
          <div key={side} className="flex flex-col gap-1">
            <label className="flex items-center justify-between gap-3 font-semibold">
              {t('innings.label', {team: teamNames[side]})}
              <input
                aria-invalid={error !== undefined}
                aria-describedby={error && errorId + side}
                inputMode="decimal"
                autoComplete="off"
                value={value}
                onChange={event => onChange(event.target.value)}
                className={joinClasses(
                  'min-h-14 w-24 shrink-0 rounded-field border bg-surface text-center text-title',
                  error
                    ? 'border-danger-text'
                    : 'border-outline-strong focus:border-foreground',
                )}
              />
            </label>
            <SlipFieldError id={errorId + side} error={error} />
          </div>
        );
      })}
    </div>
  );
}
