import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Screen from '../../components/layout/Screen';
import ScreenScrollView from '../../components/layout/ScreenScrollView';
import NotFoundState from '../../components/states/NotFoundState';

export default function NotFoundScreen(): ReactElement {
  const {t} = useTranslation();
  return (
    <Screen title={t('states.notFoundHeader')}>
      <ScreenScrollView>
        <NotFoundState />
      </ScreenScrollView>
    </Screen>
  );
}
