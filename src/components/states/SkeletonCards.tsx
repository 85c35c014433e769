import type {ReactElement} from 'react';
import {View} from 'react-native';
import Card from '../ui/Card';
import Skeleton from './Skeleton';

interface Props {
  cardCount?: number;
  rowCount?: number;
}

/** Loading placeholders for cards that have a heading and `rowCount` rows. */
export default function SkeletonCards({
  cardCount = 4,
  rowCount = 2,
}: Props): ReactElement {
  return (
    <View className="gap-3">
      {Array.from({length: cardCount}, (_card, cardIndex) => (
        <Card key={cardIndex} className="gap-4">
          <Skeleton className="h-4 w-2/5" />
          {Array.from({length: rowCount}, (_row, rowIndex) => (
            <View key={rowIndex} className="flex-row items-center gap-3">
              <Skeleton className="h-7 w-7" />
              <Skeleton
                className={rowIndex % 2 === 0 ? 'h-3.5 w-3/5' : 'h-3.5 w-1/2'}
              />
            </View>
          ))}
        </Card>
      ))}
    </View>
  );
}
