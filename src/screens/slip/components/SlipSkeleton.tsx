import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

export default function SlipSkeleton(): ReactElement {
  const {t} = useTranslation('slip');
  return (
    <div
      role="progressbar"
      aria-label={t('loading')}
      className="flex flex-col gap-3">
      <div className="h-4 w-56 rounded-full bg-outline" />
      <div className="h-7 w-28 rounded-full bg-outline" />
      <div className="flex flex-col gap-4 rounded-card border border-outline bg-surface p-4">
        <div className="h-5 w-44 rounded-full bg-surface-variant" />
        <div className="h-14 rounded-field bg-surface-variant" />
        <div className="h-14 rounded-field bg-surface-variant" />
        <div className="h-14 rounded-full bg-surface-variant" />
      </div>
      <div className="mt-8 h-32 rounded-card border border-outline bg-surface" />
    </div>
  );
}
