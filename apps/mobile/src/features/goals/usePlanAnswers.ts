import { useState } from 'react';
import { undoAdvice } from '@/features/insights';
import { errorText, useText } from '@/i18n';
import { showToast } from '@/shared/components';
import { callAndSync, queueEdit, useIsOffline } from '@/store';

export interface PlanAnswers {
  /** The server redraws the plan, so answers wait for it and for each other. */
  isBlocked: boolean;
  /** Without a step, all that are left. */
  start: (leverId?: string) => void;
  swap: (leverId: string, essential: boolean) => void;
}

export function usePlanAnswers(id: string): PlanAnswers {
  const { goals, common } = useText();
  const isOffline = useIsOffline();
  const [isBusy, setIsBusy] = useState(false);

  function send<Reply>(
    call: Promise<Reply>,
    done: string,
    undo: (reply: Reply) => void,
  ): void {
    setIsBusy(true);
    call
      .then(
        (reply) =>
          showToast(done, { label: common.undo, onPress: () => undo(reply) }),
        (error: unknown) => showToast(errorText(error)),
      )
      .finally(() => setIsBusy(false));
  }

  return {
    isBlocked: isOffline || isBusy,
    start: (leverId) =>
      send(
        leverId
          ? callAndSync('POST /goals/:id/levers/:leverId', {
              params: { id, leverId },
            })
          : callAndSync('POST /goals/:id/plan', { params: { id } }),
        goals.plan.started,
        ({ insightId }) => undoAdvice({ id: insightId }),
      ),
    swap: (leverId, essential) =>
      send(
        callAndSync('POST /goals/:id/levers/:leverId/swap', {
          params: { id, leverId },
          body: { essential },
        }),
        goals.plan.swapped,
        ({ lessonId }) =>
          queueEdit('DELETE /lessons/:id', { params: { id: lessonId } }, [
            { remove: 'lessons', where: { id: lessonId } },
          ]),
      ),
  };
}
