import type {ReactElement} from 'react';
import {View} from 'react-native';
import Skeleton from '../../../components/states/Skeleton';
import SkeletonCards from '../../../components/states/SkeletonCards';

export default function ScheduleSkeleton(): ReactElement {
  return (
    <>
      <View className="flex-row gap-1.5">
        <Skeleton className="h-11 w-24" />
        <Skeleton className="h-11 w-20" />
        <Skeleton className="h-11 w-16" />
      </View>
      <Skeleton className="h-5 w-40" />
      <SkeletonCards />
    </>
  );
}
