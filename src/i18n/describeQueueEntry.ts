import type { TFunction } from 'i18next';

import type { QueueEntry } from '../types/sync';

type Translate = TFunction<['settings', 'common']>;

/** A note is quoted in full, so that one the server did not keep can be entered again. */
export function describeChange(t: Translate, { item }: QueueEntry): string {
  switch (item.kind) {
    case 'statusChange': {
      const { from, to } = item.payload;
      return `${t(`common:status.${from}`)} → ${t(`common:status.${to}`)}`;
    }
    case 'undo':
      return t('changes.undo');
    case 'note':
      if (item.payload.note === '') return t('changes.noteRemoved');
      return t('changes.note', { replace: { note: item.payload.note } });
  }
}

export function describeOutcome(t: Translate, { outcome }: QueueEntry): string {
  return t(`reasons.${outcome?.reason}`, { defaultValue: t('reasons.unknown') });
}
