import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { toastError } from '../../../components';
import type { Timeline } from '../../../store';
import { useTheme } from '../../../theme';

export interface JumpRequest {
  /** The message that a notification, Activity or the Shared screen asked for. */
  seq: number | undefined;
  onJumped: () => void;
}

interface Place {
  at: 'unread' | 'end' | number;
  /** Rises with each jump, which draws the list afresh. */
  turn: number;
}

/** Where the list last opened. Null while the message that it must open at is being fetched. */
export function usePlace(timeline: Timeline, { seq, onJumped }: JumpRequest) {
  const { jumpTo: loadAround, jumpToLatest: loadLatest } = timeline;
  const { duration } = useTheme();
  const [place, setPlace] = useState<Place | null>(
    seq === undefined ? { at: 'unread', turn: 0 } : null,
  );
  const [fadedTurn, setFadedTurn] = useState<number>();

  const moveTo = useCallback(
    (at: Place['at']) => setPlace((from) => ({ at, turn: (from?.turn ?? 0) + 1 })),
    [],
  );
  const jumpTo = useCallback(
    (target: number) => {
      loadAround(target).then(
        () => moveTo(target),
        (error) => {
          toastError(error);
          setPlace((from) => from ?? { at: 'end', turn: 0 });
        },
      );
    },
    [loadAround, moveTo],
  );
  const jumpToLatest = useCallback(() => {
    loadLatest();
    moveTo('end');
  }, [loadLatest, moveTo]);

  const takeRequest = useEffectEvent((target: number) => {
    jumpTo(target);
    onJumped();
  });
  useEffect(() => {
    if (seq !== undefined) takeRequest(seq);
  }, [seq]);

  useEffect(() => {
    if (typeof place?.at !== 'number') return;
    const timer = setTimeout(() => setFadedTurn(place.turn), duration.highlight);
    return () => clearTimeout(timer);
  }, [place, duration]);

  const highlighted = typeof place?.at === 'number' && place.turn !== fadedTurn && place.at;
  return { place, highlighted, jumpTo, jumpToLatest };
}
