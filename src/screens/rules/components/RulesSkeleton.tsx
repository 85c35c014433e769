import type {ReactElement} from 'react';
import {View} from 'react-native';
import Skeleton from '../../../components/states/Skeleton';
import ListCard from '../../../components/ui/ListCard';

const ROW_COUNT = 6;

/** Loading placeholders for a card of labelled values. */
export default function RulesSkeleton(): ReactElement {
  return (
    <ListCard>
      {Array.from({length: ROW_COUNT}, (_, index) => (
        <View key={index} className="flex-row gap-3 py-4">
          <View className="flex-1 gap-2.5">
            <Skeleton className="h-3 w-1/3" />
            <Skeleton className="h-4 w-3/5" />
            <Skeleton className="h-3 w-full" />
          </View>
          <Skeleton className="h-6 w-16" />
        </View>
      ))}
    </ListCard>
  );
}
