import {type ReactElement, useRef, useState} from 'react';
import {ScrollView, useWindowDimensions, View} from 'react-native';

import {useContentPadding} from '../../hooks/ui/useContentPadding';
import {useFontScale} from '../../theme/useFontScale';
import {
  type BracketNode,
  type BracketRound,
  listRounds,
} from '../../utils/brackets/bracketTree';
import {isUnfinished} from '../../utils/gameSelectors';
import ChipRow from '../layout/ChipRow';
import Chip from '../ui/Chip';
import Text from '../ui/Text';
import BracketBranch, {CONNECTOR_WIDTH} from './BracketBranch';
import type {BracketCardOptions} from './BracketGameCard';

const BASE_CARD_WIDTH = 228;
/** The window width that a card leaves free, so that the edge of the next round is visible. */
const MIN_FREE_WIDTH = 60;
const MIN_EDGE_PADDING = 20;
/** A deeper tree has tall gaps in its late rounds, so chips hide its early ones. */
const MAX_ROUNDS_WITHOUT_CHIPS = 3;

interface Props extends BracketCardOptions {
  root: BracketNode;
}

/** Returns the first round that is not over, but no later round than `maxIndex`. */
function findCurrentRoundIndex(
  rounds: BracketRound[],
  maxIndex: number,
): number {
  return rounds.findIndex(
    ({nodes}, index) =>
      index === maxIndex || nodes.some(({game}) => isUnfinished(game)),
  );
}

/** One tree of a bracket. It extends to the screen's edges and scrolls by round. */
export default function BracketTreeView({
  root,
  ...cardOptions
}: Props): ReactElement {
  const {width} = useWindowDimensions();
  const fontScale = useFontScale();
  const {paddingHorizontal} = useContentPadding();
  const scrollViewRef = useRef<ScrollView>(null);
  const rounds = listRounds([root]);
  const maxHiddenCount = Math.max(rounds.length - MAX_ROUNDS_WITHOUT_CHIPS, 0);
  const [selectedIndex, setSelectedIndex] = useState(() =>
    findCurrentRoundIndex(rounds, maxHiddenCount),
  );

  const cardWidth = Math.min(
    BASE_CARD_WIDTH * Math.max(fontScale, 1),
    width - MIN_FREE_WIDTH,
  );
  const roundWidth = cardWidth + CONNECTOR_WIDTH;
  const hasChips = maxHiddenCount > 0 && rounds.length * roundWidth > width;
  const firstRoundIndex = hasChips
    ? Math.min(selectedIndex, maxHiddenCount)
    : 0;
  const visibleRounds = rounds.slice(firstRoundIndex);
  const freeWidth =
    width - (visibleRounds.length * roundWidth - CONNECTOR_WIDTH);
  const edgePadding = Math.min(
    paddingHorizontal,
    Math.max(MIN_EDGE_PADDING, freeWidth / 2),
  );

  function scrollToSelectedRound(): void {
    const x = (selectedIndex - firstRoundIndex) * roundWidth;
    scrollViewRef.current?.scrollTo({x, animated: false});
  }

  return (
    <View style={{marginHorizontal: -paddingHorizontal}}>
      {hasChips && (
        <ChipRow>
          {rounds.map(({name}, index) => (
            <Chip
              key={name}
              label={name}
              isSelected={index === selectedIndex}
              onPress={() => setSelectedIndex(index)}
            />
          ))}
        </ChipRow>
      )}
      <ScrollView
        key={selectedIndex}
        ref={scrollViewRef}
        onLayout={scrollToSelectedRound}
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
            node={root}
            roundCount={visibleRounds.length}
            cardWidth={cardWidth}
            {...cardOptions}
          />
        </View>
      </ScrollView>
    </View>
  );
}
