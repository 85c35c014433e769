import Book1 from 'iconsax-react-native/dist/esm/Book1';
import Edit2 from 'iconsax-react-native/dist/esm/Edit2';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {ValueSource} from '../../services/generated/api';
import Tag from '../ui/Tag';

const TAG_PROPS = {
  rule: {tone: 'rule', icon: Book1},
  default: {tone: 'neutral'},
  yours: {tone: 'accent', icon: Edit2},
} as const;

interface Props {
  source: ValueSource;
  /** Words the label for a spectator, to whom a director's value is not "Yours". */
  isPublic?: boolean;
}

export default function SourceLabel({
  source,
  isPublic = false,
}: Props): ReactElement {
  const {t} = useTranslation('rules');
  const label = isPublic
    ? t(`publicSources.${source}`)
    : t(`sources.${source}`);
  return <Tag label={label} {...TAG_PROPS[source]} />;
}
