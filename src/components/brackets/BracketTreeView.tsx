import {useState, type ReactElement} from 'react';
import {useWindowDimensions, ScrollView, View} from 'react-native';
import {useContentPadding} from '../../hooks/ui/useContentPadding';
import {
  keepLastRounds,
  listRounds,
  type BracketNode,
  type BracketRound,
} from '../../utils/brackets/bracketTree';
import {isUnfinished} from '../../utils/gameSelectors';
import ChipRow from '../layout/ChipRow';
import Chip from '../ui/Chip';
import Text from '../ui/Text';
import BracketBranch, {CONNECTOR_WIDTH} from './BracketBranch';
import type {BracketCardOptions} from './BracketGameCard';

const BASE_CARD_WIDTH = 216;
const MAX_CARD_WIDTH = 280;
const MIN_EDGE_PADDING = 20;
/** A deeper tree has tall gaps in its late rounds, so chips hide its early ones. */
const MAX_ROUNDS_WITHOUT_CHIPS = 3;

interface Props extends BracketCardOptions {
  root: BracketNode;
}

/** Skips the rounds that are over, except among the last ones. */
function findCurrentRoundIndex(rounds: BracketRound[]): number {
  return rounds.findIndex(
    ({nodes}, index) =>
      index >= rounds.length - MAX_ROUNDS_WITHOUT_CHIPS ||
      nodes.some(({game}) => isUnfinished(game)),
  );
}

/** One tree of a bracket. It extends to the screen's edges and scrolls by round. */
export default function BracketTreeView({
  root,
  ...cardOptions
}: Props): ReactElement {
  const {width, fontScale} = useWindowDimensions();
  const {paddingHorizontal} = useContentPadding();
  const rounds = listRounds([root]);
  const [firstRoundIndex, setFirstRoundIndex] = useState(() =>
    findCurrentRoundIndex(rounds),
  );

  const visibleRounds = rounds.slice(firstRoundIndex);
  const cardWidth = Math.min(
    BASE_CARD_WIDTH * Math.max(fontScale, 1),
    MAX_CARD_WIDTH,
  );
  const roundWidth = cardWidth + CONNECTOR_WIDTH;
  const freeWidth =
    width - (visibleRounds.length * roundWidth - CONNECTOR_WIDTH);
  const edgePadding = Math.min(
    paddingHorizontal,
    Math.max(MIN_EDGE_PADDING, freeWidth / 2),
  );

  return (
    <View style={{marginHorizontal: -paddingHorizontal}}>
      {rounds.length > MAX_ROUNDS_WITHOUT_CHIPS && (
        <ChipRow>
          {rounds.map(({name}, index) => (
            <Chip
              key={name}
              label={name}
              isSelected={index === firstRoundIndex}
              onPress={() => setFirstRoundIndex(index)}
            />
          ))}
        </ChipRow>
      )}
      <ScrollView
        key={firstRoundIndex}
        horizontal
        tabIndex={0}
        snapToInterval={roundWidth}
        decelerationRate="fast"
        contentContainerStyle={{paddingHorizontal: edgePadding}}>
        <View>
          <View className="flex-row" style={{gap: CONNECTOR_WIDTH}}>
            {visibleRounds.map(({name}) => (
              <View key={name} style={{width: cardWidth}} className="px-3.5">
                <Text variant="captionStrong" color="foreground-subtle">
                  {name}
                </Text>
              </View>
            ))}
          </View>
          <BracketBranch
            node={keepLastRounds(root, visibleRounds.length)}
            cardWidth={cardWidth}
            {...cardOptions}
          />
        </View>
      </ScrollView>
    </View>
  );
}
