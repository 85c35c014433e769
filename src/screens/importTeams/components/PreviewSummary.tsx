import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import HeroCard from '../../../components/ui/HeroCard';
import Text from '../../../components/ui/Text';
import type {ImportPreview} from '../../../services/generated/api';
import {joinDetails} from '../../../utils/joinDetails';
import {listSkippedRows} from '../previewItems';

interface Props {
  preview: ImportPreview;
}

export default function PreviewSummary({preview}: Props): ReactElement {
  const {t} = useTranslation('import');
  const unmatchedCount = preview.unknownDivisions
    .filter(division => !division.target)
    .reduce((sum, division) => sum + division.teamCount, 0);
  const skippedCount = listSkippedRows(preview).length - unmatchedCount;
  return (
    <HeroCard aria-live="polite" className="gap-1">
      <Text variant="display" color="on-hero">
        {unmatchedCount > 0
          ? t('summary.found', {count: preview.teamCount + unmatchedCount})
          : t('summary.ready', {count: preview.teamCount})}
      </Text>
      <Text variant="caption" color="on-hero-subtle">
        {joinDetails(
          unmatchedCount > 0 &&
            t('summary.needsDivision', {count: unmatchedCount}),
          (skippedCount > 0 || unmatchedCount === 0) &&
            t('summary.skipped', {count: skippedCount}),
        )}
      </Text>
    </HeroCard>
  );
}
