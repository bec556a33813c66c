import type { Tone } from '../../theme';
import type { Invitation } from '../../types/team';

export const INVITATION_TONES = {
  sending: 'neutral',
  waiting: 'info',
  failed: 'danger',
  expired: 'warning',
} satisfies Record<string, Tone>;

export function getInvitationState({
  isUsable,
  mailState,
}: Invitation): keyof typeof INVITATION_TONES {
  if (!isUsable) return 'expired';
  if (mailState === 'queued') return 'sending';
  return mailState === 'failed' ? 'failed' : 'waiting';
}
