import type {ReactElement} from 'react';
import {View} from 'react-native';
import Skeleton from '../../../components/states/Skeleton';
import SkeletonCards from '../../../components/states/SkeletonCards';

export default function BracketSkeleton(): ReactElement {
  return (
    <>
      <Skeleton className="h-10 w-44" />
      <View className="flex-row items-center gap-6">
        <View className="flex-1 gap-3">
          <SkeletonCards cardCount={2} />
        </View>
        <View className="flex-1">
          <SkeletonCards cardCount={1} />
        </View>
      </View>
    </>
  );
}
