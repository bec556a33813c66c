export const REFUSAL_STATUSES = {
  throttle: 0x58,
  queueFull: 0x14,
  systemError: 0x08,
  invalidNumber: 0x0b,
  reject: 0x45,
};

type Refusal = keyof typeof REFUSAL_STATUSES;

/** `drop`, `ignore` and `hold` take the message, then disconnect, never answer or answer late. */
export type SubmitAction = 'accept' | 'drop' | 'ignore' | 'hold' | Refusal;

export type SmscBehavior = {
  /** One action for each of the next submits. After the last one, submits are accepted. */
  submitActions: SubmitAction[];
  /** `early` precedes the submit response, and `held` waits for `releaseHeld`. */
  receiptTiming: 'normal' | 'early' | 'repeated' | 'held';
  receiptStat: string;
  /** `text` omits the receipted_message_id TLV, and `decimal` also converts the hex id. */
  receiptIdFormat: 'tlv' | 'text' | 'decimal';
  /** Keeps connections open and answers nothing. */
  isSilent: boolean;
};

export const DEFAULT_BEHAVIOR: SmscBehavior = {
  submitActions: [],
  receiptTiming: 'normal',
  receiptStat: 'DELIVRD',
  receiptIdFormat: 'tlv',
  isSilent: false,
};

export function isRefusal(action: SubmitAction): action is Refusal {
  return action in REFUSAL_STATUSES;
}
