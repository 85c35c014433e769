import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {openUrl} from '../../utils/openUrl';
import Text from '../ui/Text';
import CaptionLink from './CaptionLink';

interface Props {
  citation: string;
  url: string | undefined;
  note?: string | null;
}

export default function CitationCaption({
  citation,
  url,
  note,
}: Props): ReactElement {
  const {t} = useTranslation('rules');
  return (
    <>
      {note ? <Text variant="caption">{note}</Text> : null}
      {url ? (
        <CaptionLink
          caption={citation}
          linkText={t('citation.link')}
          role="link"
          aria-label={t('citation.linkLabel', {citation})}
          onPress={() => openUrl(url)}
        />
      ) : (
        citation !== '' && (
          <Text variant="caption" color="foreground-subtle">
            {citation}
          </Text>
        )
      )}
    </>
  );
}
