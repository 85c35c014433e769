import {
  useCallback,
  useEffect,
  useMemo,
  useRef,
  useState,
  type RefObject,
} from 'react';
import type {ScrollView, ScrollViewProps, View} from 'react-native';
import {useSharedValue, type SharedValue} from 'react-native-reanimated';
import type {Team} from '../../../services/generated/api';
import {findExtentKey, getAutoScrollStep, type Extent} from '../dragGeometry';
import type {AssignTeam} from './useAssignTeam';

/** Null is the list of teams without a pool. */
type PoolId = Team['poolId'];

/** The part of a drag that rows and cards use. Its identity is stable during a drag. */
export interface DragControls {
  /** In window coordinates. */
  pointerY: SharedValue<number>;
  registerDropZone: (poolId: PoolId, view: View | null) => void;
  startDrag: (team: Team) => void;
  endDrag: (team: Team, isCancelled: boolean) => void;
}

interface TeamDrag {
  controls: DragControls;
  draggedTeam: Team | undefined;
  targetPoolId: PoolId | undefined;
  /** In window coordinates. */
  viewport: Extent | undefined;
  viewportRef: RefObject<View | null>;
  scrollViewRef: RefObject<ScrollView | null>;
  onScroll: ScrollViewProps['onScroll'];
}

export function useTeamDrag(assignTeam: AssignTeam): TeamDrag {
  const pointerY = useSharedValue(0);
  const viewportRef = useRef<View>(null);
  const scrollViewRef = useRef<ScrollView>(null);
  const scrollOffset = useRef(0);
  const dropZoneViews = useRef(new Map<PoolId, View | null>());
  /** In window coordinates at scroll offset 0. */
  const dropZoneExtents = useRef(new Map<PoolId, Extent>());
  const [viewport, setViewport] = useState<Extent>();
  const [draggedTeam, setDraggedTeam] = useState<Team>();
  const [targetPoolId, setTargetPoolId] = useState<PoolId>();

  const findTargetPoolId = useCallback(
    () =>
      findExtentKey(
        dropZoneExtents.current,
        pointerY.get() + scrollOffset.current,
      ),
    [pointerY],
  );

  const controls = useMemo<DragControls>(
    () => ({
      pointerY,
      registerDropZone(poolId, view) {
        dropZoneViews.current.set(poolId, view);
      },
      startDrag(team) {
        viewportRef.current?.measureInWindow((_x, top, _width, height) =>
          setViewport({top, bottom: top + height}),
        );
        dropZoneExtents.current.clear();
        dropZoneViews.current.forEach((view, poolId) =>
          view?.measureInWindow((_x, y, _width, height) => {
            const top = y + scrollOffset.current;
            dropZoneExtents.current.set(poolId, {top, bottom: top + height});
          }),
        );
        setDraggedTeam(team);
      },
      endDrag(team, isCancelled) {
        const poolId = findTargetPoolId();
        if (!isCancelled && poolId !== undefined) {
          assignTeam(team, {divisionId: team.divisionId, poolId});
        }
        setDraggedTeam(undefined);
      },
    }),
    [pointerY, findTargetPoolId, assignTeam],
  );

  // A resting pointer sends no gesture events, so scrolling runs once per frame.
  useEffect(() => {
    if (!draggedTeam || !viewport) {
      return;
    }
    let frameId = requestAnimationFrame(function updateFrame() {
      const step = getAutoScrollStep(pointerY.get(), viewport);
      if (step !== 0) {
        scrollViewRef.current?.scrollTo({
          y: Math.max(scrollOffset.current + step, 0),
          animated: false,
        });
      }
      setTargetPoolId(findTargetPoolId());
      frameId = requestAnimationFrame(updateFrame);
    });
    return () => {
      cancelAnimationFrame(frameId);
      setTargetPoolId(undefined);
    };
  }, [draggedTeam, viewport, pointerY, findTargetPoolId]);

  return {
    controls,
    draggedTeam,
    targetPoolId,
    viewport,
    viewportRef,
    scrollViewRef,
    onScroll: event => {
      scrollOffset.current = event.nativeEvent.contentOffset.y;
    },
  };
}
