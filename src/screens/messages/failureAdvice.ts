import type { OutgoingMessage } from '../../types/message';

type FailureReason = NonNullable<OutgoingMessage['error']>;

type FailureAdvice = {
  adviceKey: FailureReason | 'askAdmin' | 'newRecipient' | 'outdated';
  canResend: boolean;
  /** What an admin can repair before the resend. */
  repair: 'phone' | 'template' | null;
};

const REPAIRS: Partial<Record<FailureReason, FailureAdvice['repair']>> = {
  'invalid number': 'phone',
  undelivered: 'phone',
  'invalid length': 'template',
};

function hasNewRecipient({
  error,
  submittedAt,
  ownerName,
  toMasked,
  parcel,
}: OutgoingMessage): boolean {
  if (submittedAt === null) return error === 'invalid number';
  return ownerName !== parcel.ownerName || toMasked !== parcel.ownerPhoneMasked;
}

/** Decides what to tell the member about a failed message, and which actions to offer. */
export function getFailureAdvice(message: OutgoingMessage, isAdmin: boolean): FailureAdvice {
  if (message.isOutdated || !message.error)
    return { adviceKey: 'outdated', canResend: false, repair: null };
  if (message.parcel.ownerPhoneMasked === null) {
    return {
      adviceKey: isAdmin ? 'invalid number' : 'askAdmin',
      canResend: false,
      repair: 'phone',
    };
  }
  const repair = REPAIRS[message.error] ?? null;
  if (hasNewRecipient(message)) return { adviceKey: 'newRecipient', canResend: true, repair };
  const needsAdmin = message.error === 'invalid number' && !isAdmin;
  return { adviceKey: needsAdmin ? 'askAdmin' : message.error, canResend: true, repair };
}
