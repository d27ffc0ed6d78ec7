import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { toastError } from '../../../components';
import type { Timeline } from '../../../store';
import { continuesFrom } from '../../../sync/message-window';
import { useTheme } from '../../../theme';
import { movedTo, nextPosition, openingPosition } from './position';

export interface JumpRequest {
  /** The message that a notification, Activity or the Shared screen asked for. */
  seq: number | undefined;
  onJumped: () => void;
}

/** Keeps the reader's position, and loads the messages that a move needs. */
export function usePosition(timeline: Timeline, looking: boolean, { seq, onJumped }: JumpRequest) {
  const { chat, latest, missedSeq } = timeline;
  const { duration } = useTheme();
  const [last, setPosition] = useState(() => openingPosition(seq !== undefined));
  const [fadedTurn, setFadedTurn] = useState<number>();

  // During the render that brings the messages, so that the list never gets to follow them.
  const position = nextPosition(last, {
    looking,
    latest,
    missedSeq,
    unreadAfter: chat.unreadAfter,
  });
  const { at, turn, unreadAfter } = position;
  const [landedTurn, setLandedTurn] = useState<number>();
  const isLanding = at === 'unread' && landedTurn !== turn;
  const missingAfter = isLanding && !continuesFrom(timeline, unreadAfter ?? 0) ? unreadAfter : null;
  if (position !== last) setPosition(position);
  if (isLanding && missingAfter === null) setLandedTurn(turn);

  useEffect(() => {
    if (missingAfter !== null) void chat.loadAfter(missingAfter);
  }, [chat, missingAfter]);

  const jumpTo = useCallback(
    (target: number) => {
      chat.jumpTo(target).then(
        () => setPosition((from) => movedTo(from, target)),
        (error) => {
          toastError(error);
          setPosition((from) => (from.at === null ? openingPosition(false) : from));
        },
      );
    },
    [chat],
  );
  const jumpToLatest = useCallback(() => {
    chat.jumpToLatest();
    setPosition((from) => movedTo(from, 'end'));
  }, [chat]);
  const setAway = (isAway: boolean) =>
    setPosition((from) =>
      from.isAway === isAway || from.turn !== turn ? from : { ...from, isAway },
    );

  const takeRequest = useEffectEvent((target: number) => {
    jumpTo(target);
    onJumped();
  });
  useEffect(() => {
    if (seq !== undefined) takeRequest(seq);
  }, [seq]);

  useEffect(() => {
    if (typeof at !== 'number') return;
    const timer = setTimeout(() => setFadedTurn(turn), duration.highlight);
    return () => clearTimeout(timer);
  }, [at, turn, duration]);

  return {
    ...position,
    /** The first unread message is not on the device yet. */
    lacksUnread: missingAfter !== null,
    highlighted: typeof at === 'number' && turn !== fadedTurn && at,
    jumpTo,
    jumpToLatest,
    setAway,
  };
}
