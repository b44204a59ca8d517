import { isSameDay } from 'date-fns/isSameDay';
import type { Submission } from '../outbox/submission';
import { formatCount } from '../utils/text';

/** Tells the owner whether Google has the kiosk's responses to `formId`. Null when there are none. */
export function describeKioskDelivery(
  submissions: readonly Submission[],
  formId: string,
  nowMs: number,
): string | null {
  const kioskSubmissions = submissions.filter(
    submission => submission.source === 'kiosk' && submission.formId === formId,
  );
  const unsentCount = kioskSubmissions.filter(
    ({ state }) => state !== 'sent',
  ).length;
  if (unsentCount > 0) {
    return `${formatCount(unsentCount, 'response is', 'responses are')} waiting in the Outbox.`;
  }
  const todayCount = kioskSubmissions.filter(({ createdAtMs }) =>
    isSameDay(createdAtMs, nowMs),
  ).length;
  return todayCount > 0
    ? `${formatCount(todayCount, 'response')} collected and sent today.`
    : null;
}
