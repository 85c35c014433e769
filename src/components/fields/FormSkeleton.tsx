import type {ReactElement} from 'react';
import {View} from 'react-native';
import Skeleton from '../states/Skeleton';

const FIELD_COUNT = 6;

/** Loading placeholders for labelled fields. */
export default function FormSkeleton(): ReactElement {
  return (
    <>
      {Array.from({length: FIELD_COUNT}, (_, index) => (
        <View key={index} className="gap-2.5 pt-1.5">
          <Skeleton className="h-3.5 w-1/3" />
          <Skeleton className="h-[52px]" />
        </View>
      ))}
    </>
  );
}
