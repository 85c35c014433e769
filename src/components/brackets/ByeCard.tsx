import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {BracketGameView} from '../../services/generated/api';
import Subtitle from '../ui/Subtitle';
import Text from '../ui/Text';

interface Props {
  game: BracketGameView;
  width: number;
}

/** Fills the rounds that both teams of a game skip. */
export default function ByeCard({game, width}: Props): ReactElement {
  const {t} = useTranslation('brackets', {keyPrefix: 'byes'});
  return (
    <View
      accessible
      style={{width}}
      className="my-1.5 grow justify-center rounded-card border border-dashed border-outline-strong px-3.5">
      <Text variant="bodyStrong" color="foreground-subtle">
        {t('title')}
      </Text>
      <Subtitle text={t('message', {game: game.label})} />
    </View>
  );
}
