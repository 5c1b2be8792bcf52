import { onlineManager, QueryClientContext } from '@tanstack/react-query';
import { useContext, useEffect, useRef, useState } from 'react';

import { confirmSuccess } from '@/components/ui/Toast';

import { toApiError, type ApiError } from '../api-error';
import type { Write } from '../client';
import { refreshAfterChange, ScreenInViewContext } from '../queries';
import { followWrite, type AskNow } from './follow';
import type { Outcome } from './outcome';
import { tellOutcome } from './tell';

export type ChangeStatus = 'idle' | 'sending' | 'unconfirmed' | 'refused' | 'saved';

interface ChangeState<Input, Result> {
  status: ChangeStatus;
  /** What was last sent. */
  input?: Input;
  result?: Result;
  /** Why it was not saved. Never set while the outcome is unknown. */
  error?: ApiError;
}

export interface Change<Input, Result> extends ChangeState<Input, Result> {
  /**
   * Does nothing offline or while sending. An unconfirmed write is settled first, and if it was
   * saved, this one is not sent. `onSending` runs when it is.
   */
  send: (input: Input, onSending?: () => void) => void;
  /** Forgets a known outcome. */
  reset: () => void;
}

type Words<Input> = string | ((input: Input) => string);

interface Options<Input, Result> {
  write: (input: Input) => Write<Result>;
  /** Shown as a toast, such as "Holiday added". It is stored meanwhile, so it quotes no note. */
  saved: Words<Input>;
  /** Leads the reason when the screen has been left, such as "The holiday was not added". */
  notSaved: Words<Input>;
  /** The screen shows the result itself, so `saved` is only for someone who has left it. */
  showsResult?: boolean;
  /** Runs even if the screen has gone, so it is the place to bring cached data up to date. */
  onSaved?: (result: Result, input: Input) => unknown;
}

const say = <Input>(words: Words<Input>, input: Input) =>
  typeof words === 'string' ? words : words(input);

function useIsWatched() {
  const inView = useContext(ScreenInViewContext);
  const watched = useRef(false);
  useEffect(() => {
    watched.current = inView;
    return () => void (watched.current = false);
  }, [inView]);
  return watched;
}

/** Sends a write and follows it until the server has said whether it was saved. */
export function useChange<Input = void, Result = unknown>(
  options: Options<Input, Result>,
): Change<Input, Result> {
  // There is none before sign-in.
  const queryClient = useContext(QueryClientContext);
  const watched = useIsWatched();
  const [state, setState] = useState<ChangeState<Input, Result>>({ status: 'idle' });
  const sending = useRef(false);
  const unconfirmed = useRef<{ askNow: AskNow; input: Input }>(undefined);
  /** Ends once the last write's outcome is shown, and says whether it was refused. */
  const lastWrite = useRef<Promise<boolean>>(undefined);

  function show(next: ChangeState<Input, Result>) {
    sending.current = next.status === 'sending';
    setState(next);
  }

  async function withOnSaved(outcome: Outcome<Result>, input: Input): Promise<Outcome<Result>> {
    try {
      if (outcome.status === 'saved') await options.onSaved?.(outcome.result, input);
      return outcome;
    } catch (thrown) {
      return { status: 'refused', error: toApiError(thrown) };
    }
  }

  async function sendAndShow(input: Input): Promise<boolean> {
    const words = { saved: say(options.saved, input), notSaved: say(options.notSaved, input) };
    show({ status: 'sending', input });
    const told = await followWrite(options.write(input), words, (askNow) => {
      unconfirmed.current = { askNow, input };
      show({ status: 'unconfirmed', input });
    });
    const late = !!unconfirmed.current;
    unconfirmed.current = undefined;
    if (!told) {
      show({ status: 'idle' });
      return false;
    }

    // Read first, since `onSaved` may remove the very row that is being watched.
    const wasWatched = watched.current;
    const outcome = await withOnSaved(told, input);
    const saved = outcome.status === 'saved';
    show({ ...outcome, input });
    if (!wasWatched || (saved && late && !options.showsResult)) tellOutcome(outcome, words);
    else if (saved && !options.showsResult) confirmSuccess(words.saved);
    // Also after a refusal, which often means that the screen was out of date.
    if (queryClient) refreshAfterChange(queryClient);
    return !saved;
  }

  async function send(input: Input, onSending?: () => void) {
    if (sending.current || !onlineManager.isOnline()) return;
    const earlier = unconfirmed.current;
    if (earlier) {
      show({ status: 'sending', input: earlier.input });
      if (!(await earlier.askNow())) return show({ status: 'unconfirmed', input: earlier.input });
      if (!(await lastWrite.current)) return;
    }
    onSending?.();
    lastWrite.current = sendAndShow(input);
  }

  return {
    ...state,
    send: (input, onSending) => void send(input, onSending),
    reset: () => void (sending.current || unconfirmed.current || show({ status: 'idle' })),
  };
}
