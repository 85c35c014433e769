import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {BracketGameView} from '../../services/generated/api';
import {buildBracketTrees} from '../../utils/brackets/bracketTree';
import Text from '../ui/Text';
import type {BracketCardOptions} from './BracketGameCard';
import BracketTreeView from './BracketTreeView';

interface Props extends BracketCardOptions {
  games: BracketGameView[];
}

/** The games of one tier. */
export default function BracketDiagram({
  games,
  ...cardOptions
}: Props): ReactElement {
  return (
    <>
      {buildBracketTrees(games).map(({title, root}) => (
        <View key={root.game.id} className="gap-2">
          {title !== undefined && (
            <Text role="heading" aria-level={3} variant="headline">
              {title}
            </Text>
          )}
          <BracketTreeView root={root} {...cardOptions} />
        </View>
      ))}
    </>
  );
}
