import type { Session } from 'smpp';

import type { SmscBehavior } from './behavior';

const ESM_CLASS_RECEIPT = 0x04;
const REDELIVERY_DELAY_MS = 500;

type Receipt = { messageId: string; fields: Record<string, unknown> };

type ReceiptQueue = {
  add(receipt: Receipt): void;
  /** Sends every unacknowledged receipt to the newly bound session, as a carrier does. */
  attachSession(session: Session): void;
};

export function buildReceipt(messageId: string, behavior: SmscBehavior): Receipt {
  const { receiptIdFormat, receiptStat } = behavior;
  const id = receiptIdFormat === 'decimal' ? BigInt(`0x${messageId}`).toString() : messageId;
  const date = new Date().toISOString().replace(/\D/g, '').slice(2, 12);
  const text = `id:${id} sub:001 dlvrd:001 submit date:${date} done date:${date} stat:${receiptStat} err:000 text:`;
  // Carriers add TLVs that a client has no use for, such as additional_status_info_text.
  const tlvs = { receipted_message_id: id, additional_status_info_text: receiptStat };
  return {
    messageId,
    fields: {
      esm_class: ESM_CLASS_RECEIPT,
      short_message: Buffer.from(text, 'ascii'),
      ...(receiptIdFormat === 'tlv' && tlvs),
    },
  };
}

export function createReceiptQueue(onAcknowledged?: (messageId: string) => void): ReceiptQueue {
  const unacknowledgedReceipts = new Set<Receipt>();
  let boundSession: Session | undefined;

  function deliverReceipt(receipt: Receipt): void {
    boundSession?.deliver_sm(receipt.fields, (response) => {
      if (response.command_status === 0) {
        unacknowledgedReceipts.delete(receipt);
        onAcknowledged?.(receipt.messageId);
      } else {
        setTimeout(deliverReceipt, REDELIVERY_DELAY_MS, receipt).unref();
      }
    });
  }

  return {
    add(receipt) {
      unacknowledgedReceipts.add(receipt);
      deliverReceipt(receipt);
    },
    attachSession(session) {
      boundSession = session;
      unacknowledgedReceipts.forEach(deliverReceipt);
    },
  };
}
