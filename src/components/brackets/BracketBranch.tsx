import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {BracketNode} from '../../utils/brackets/bracketTree';
import {joinClasses} from '../../utils/joinClasses';
import BracketGameCard, {type BracketCardOptions} from './BracketGameCard';

export const CONNECTOR_WIDTH = 24;

const ELBOW_CLASSES = [
  'absolute bottom-0 right-0 top-1/2 rounded-tr-[8px] border-r-[1.5px] border-t-[1.5px]',
  'absolute bottom-1/2 right-0 top-0 rounded-br-[8px] border-b-[1.5px] border-r-[1.5px]',
];

interface Props extends BracketCardOptions {
  node: BracketNode;
  cardWidth: number;
}

/** A game, centered to the right of the games that feed it. Cards can have any height. */
export default function BracketBranch({
  node,
  cardWidth,
  ...cardOptions
}: Props): ReactElement {
  const {game, feeders} = node;
  const elbowWidth = feeders.length === 2 ? CONNECTOR_WIDTH / 2 : 0;
  return (
    <View className="flex-row justify-end">
      <View className="justify-center">
        {feeders.map((feeder, index) => (
          <View key={feeder.game.id} style={{paddingRight: elbowWidth}}>
            <BracketBranch
              node={feeder}
              cardWidth={cardWidth}
              {...cardOptions}
            />
            {elbowWidth > 0 && (
              <View
                style={{width: elbowWidth}}
                className={joinClasses(
                  'border-outline-strong',
                  ELBOW_CLASSES[index],
                )}
              />
            )}
          </View>
        ))}
      </View>
      {feeders.length > 0 && (
        <View
          style={{width: CONNECTOR_WIDTH - elbowWidth}}
          className="self-center border-t-[1.5px] border-outline-strong"
        />
      )}
      <View style={{width: cardWidth}} className="self-center py-1.5">
        <BracketGameCard game={game} {...cardOptions} />
      </View>
    </View>
  );
}
