import dayjs from 'dayjs';
import type { TFunction } from 'i18next';

import { type AreaM2, convertToHectares, convertToPyeong, roundSquareMeters } from '../domain/area';

/** An ISO 8601 date or time, or milliseconds since the epoch. */
type DateInput = string | number;

export type Formatters = {
  formatNumber(value: number): string;
  /** "1,204", for layouts that set the unit apart. */
  formatPyeongValue(areaM2: AreaM2): string;
  /** "1,204평" */
  formatPyeong(areaM2: AreaM2): string;
  /** "602 / 1,204평" */
  formatPyeongShare(partM2: AreaM2, totalM2: AreaM2): string;
  /** "1,156,300평 · 382.2 ha" */
  formatPyeongAndHectares(areaM2: AreaM2): string;
  /** "3,980 m²" */
  formatSquareMeters(areaM2: AreaM2): string;
  /** "382.2 ha" */
  formatHectares(areaM2: AreaM2): string;
  /** "8.10" */
  formatDate(date: DateInput): string;
  /** "2027년 8월 10일" */
  formatFullDate(date: DateInput): string;
  /** "8.10 – 8.16" */
  formatDateRange(startDate: DateInput, endDate: DateInput): string;
  /** "2027 여름 · 8.10 – 8.16" */
  formatSchedule(project: { season: string; startDate: string; endDate: string }): string;
  /** "07:42" */
  formatTime(time: DateInput): string;
  /** "오늘 07:42", "어제 14:20" or "8.9 14:20" */
  formatDateTime(time: DateInput): string;
};

// Korean and English group digits alike. Creating a formatter is slow on Hermes, so it is shared.
const NUMBER_FORMAT = new Intl.NumberFormat('en-US');

export function createFormatters(t: TFunction, getCurrentTime: () => number): Formatters {
  const formatNumber = (value: number): string => NUMBER_FORMAT.format(value);
  const formatPyeongValue = (areaM2: AreaM2): string => formatNumber(convertToPyeong(areaM2));
  const formatPyeong = (areaM2: AreaM2): string =>
    t('units.pyeongArea', { value: formatPyeongValue(areaM2) });
  const formatHectares = (areaM2: AreaM2): string =>
    `${formatNumber(convertToHectares(areaM2))} ha`;
  const formatDate = (date: DateInput): string => dayjs(date).format(t('dates.shortFormat'));
  const formatTime = (time: DateInput): string => dayjs(time).format('HH:mm');

  function formatDateRange(startDate: DateInput, endDate: DateInput): string {
    return `${formatDate(startDate)} – ${formatDate(endDate)}`;
  }

  function formatRelativeDate(date: DateInput): string {
    const today = dayjs(getCurrentTime());
    if (today.isSame(date, 'day')) return t('dates.today');
    if (today.subtract(1, 'day').isSame(date, 'day')) return t('dates.yesterday');
    return formatDate(date);
  }

  return {
    formatNumber,
    formatPyeongValue,
    formatPyeong,
    formatPyeongShare: (partM2, totalM2) =>
      `${formatPyeongValue(partM2)} / ${formatPyeong(totalM2)}`,
    formatPyeongAndHectares: (areaM2) => `${formatPyeong(areaM2)} · ${formatHectares(areaM2)}`,
    formatSquareMeters: (areaM2) => `${formatNumber(roundSquareMeters(areaM2))} m²`,
    formatHectares,
    formatDate,
    formatFullDate: (date) => dayjs(date).format(t('dates.fullFormat')),
    formatDateRange,
    formatSchedule: ({ season, startDate, endDate }) =>
      `${season} · ${formatDateRange(startDate, endDate)}`,
    formatTime,
    formatDateTime: (time) => `${formatRelativeDate(time)} ${formatTime(time)}`,
  };
}
