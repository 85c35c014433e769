import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import Banner from '../../../components/ui/Banner';
import type {EventView} from '../../../services/generated/api';

interface Props {
  event: EventView;
}

export default function LiveStandingsWarning({
  event,
}: Props): ReactElement | null {
  const {t} = useTranslation('rules');
  return event.state === 'in_progress' ? (
    <Banner tone="caution" message={t('detail.standingsWarning')} />
  ) : null;
}
