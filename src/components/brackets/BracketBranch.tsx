import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {BracketNode} from '../../utils/brackets/bracketTree';
import {joinClasses} from '../../utils/joinClasses';
import BracketGameCard, {type BracketCardOptions} from './BracketGameCard';
import ByeCard from './ByeCard';

export const CONNECTOR_WIDTH = 24;

const ELBOW_CLASSES = [
  'absolute bottom-0 right-0 top-1/2 rounded-tr-[8px] border-r-[1.5px] border-t-[1.5px]',
  'absolute bottom-1/2 right-0 top-0 rounded-br-[8px] border-b-[1.5px] border-r-[1.5px]',
];

interface Props extends BracketCardOptions {
  node: BracketNode;
  /** The number of rounds to draw, including that of `node`. */
  roundCount: number;
  cardWidth: number;
}

/** A game, centered to the right of the games that feed it. Cards can have any height. */
export default function BracketBranch({
  node,
  roundCount,
  cardWidth,
  ...cardOptions
}: Props): ReactElement {
  const {game} = node;
  const earlierRoundCount = roundCount - 1;
  const feeders = earlierRoundCount > 0 ? node.feeders : [];
  const elbowWidth = feeders.length === 2 ? CONNECTOR_WIDTH / 2 : 0;
  return (
    <View className="flex-row justify-end">
      <View className="justify-center">
        {earlierRoundCount > 0 && feeders.length === 0 && (
          <ByeCard
            game={game}
            width={
              earlierRoundCount * (cardWidth + CONNECTOR_WIDTH) -
              CONNECTOR_WIDTH
            }
          />
        )}
        {feeders.map((feeder, index) => (
          <View key={feeder.game.id} style={{paddingRight: elbowWidth}}>
            <BracketBranch
              node={feeder}
              roundCount={earlierRoundCount}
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
      {earlierRoundCount > 0 && (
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
