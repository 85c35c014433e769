import type {ReactElement} from 'react';
import Screen from '../../components/layout/Screen';
import ScreenScrollView from '../../components/layout/ScreenScrollView';
import LoadingState from '../../components/states/LoadingState';

/** Shown while a screen's code downloads. */
export default function LoadingScreen(): ReactElement {
  return (
    <Screen title="">
      <ScreenScrollView>
        <LoadingState />
      </ScreenScrollView>
    </Screen>
  );
}
