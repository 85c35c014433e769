import type {PropsWithChildren, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import SkeletonCards from './SkeletonCards';

/** Announces its skeleton `children` to screen readers as one loading indicator. */
export default function LoadingState({
  children = <SkeletonCards />,
}: PropsWithChildren): ReactElement {
  const {t} = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('states.loading')}
      className="gap-3">
      {children}
    </View>
  );
}
