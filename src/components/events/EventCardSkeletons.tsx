import type {ReactElement} from 'react';
import {View} from 'react-native';
import Skeleton from '../states/Skeleton';
import Card from '../ui/Card';

export default function EventCardSkeletons(): ReactElement {
  return (
    <>
      {[0, 1, 2].map(index => (
        <Card key={index} className="flex-row items-center gap-3.5">
          <Skeleton className="h-[60px] w-14" />
          <View className="flex-1 gap-2.5">
            <Skeleton className="h-4 w-4/5" />
            <Skeleton className="h-3 w-3/5" />
            <Skeleton className="h-4 w-20" />
          </View>
        </Card>
      ))}
    </>
  );
}
