import { isToday, isYesterday } from 'date-fns';
import { getPercentage } from './datatypes/candidate';
import type { FailureReason, Find } from './datatypes/find';
import { i18n } from './i18n';

// The device's locale decides the order of day and month, and the 12 or 24 hour clock.
const dateFormat = new Intl.DateTimeFormat(undefined, { day: 'numeric', month: 'short', year: 'numeric' });
const timeFormat = new Intl.DateTimeFormat(undefined, { hour: 'numeric', minute: '2-digit' });

export function formatDate(isoDate: string): string {
  return dateFormat.format(new Date(isoDate));
}

export function formatTime(isoDate: string): string {
  return timeFormat.format(new Date(isoDate));
}

export function formatDay(isoDate: string): string {
  if (isToday(isoDate)) return i18n.t('date.today');
  return isYesterday(isoDate) ? i18n.t('date.yesterday') : formatDate(isoDate);
}

export function formatDayAndTime(isoDate: string): string {
  return i18n.t('date.dayAndTime', { day: formatDay(isoDate), time: formatTime(isoDate) });
}

/** Formats a position in a recording, which is always shorter than a minute, as `0:07`. */
export function formatClock(seconds: number): string {
  return `0:${String(Math.floor(seconds)).padStart(2, '0')}`;
}

export function formatConfidence(confidence: number | null): string {
  return confidence === null
    ? i18n.t('candidate.ownChoice')
    : i18n.t('candidate.percentage', { value: getPercentage(confidence) });
}

export function getFindTitle({ species, status, failureReason }: Find): string {
  if (species) return species.commonName;
  if (status === 'pending') return i18n.t('find.pending');
  return failureReason === 'noAnimal' ? i18n.t('failure.noAnimal.title') : i18n.t('find.failed');
}

/** What happens next to a pending find. */
export function getPendingText({ isSending, isOnline }: { isSending: boolean; isOnline: boolean }): string {
  if (isSending) return i18n.t('find.identifying');
  return i18n.t(isOnline ? 'find.retriesSoon' : 'find.waitsForConnection');
}

/** What to do after a failure. For a find without an animal, it also says what was there instead. */
export function getFailureAdvice(find: Find, reason: FailureReason): string {
  if (reason !== 'noAnimal') return i18n.t(`failure.${reason}.message`);
  return i18n.t(`failure.noAnimal.${find.method === 'photo' ? 'photo' : (find.backgroundSound ?? 'noise')}`);
}
