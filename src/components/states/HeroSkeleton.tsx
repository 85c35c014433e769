import type {ReactElement} from 'react';
import Skeleton from './Skeleton';
import SkeletonCards from './SkeletonCards';

/** Loading placeholders for a screen that starts with a HeroCard. */
export default function HeroSkeleton(): ReactElement {
  return (
    <>
      <Skeleton className="h-36" />
      <SkeletonCards cardCount={2} />
    </>
  );
}
