import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { createServer, type Session, type SubmitPdu } from 'smpp';

import { DEFAULT_BEHAVIOR, isRefusal, REFUSAL_STATUSES, type SmscBehavior } from './behavior';
import { buildReceipt, createReceiptQueue } from './receipts';

export const SMSC_CREDENTIALS = { systemId: 'skydure', password: 'skydure' };

const STATUS_INVALID_PASSWORD = 0x0e;

export type ReceivedMessage = {
  id: string;
  from: string;
  to: string;
  body: string;
  isLong: boolean;
};

type SmscOptions = {
  /** 0 takes a free port. The simulator listens on loopback only. */
  port: number;
  tls?: { key: string; cert: string };
  onMessage?: (message: ReceivedMessage) => void;
  onReceiptAcknowledged?: (messageId: string) => void;
};

export type Smsc = {
  port: number;
  /** Replaces the behavior. Omitted fields return to their defaults. */
  setBehavior(behavior: Partial<SmscBehavior>): void;
  /** Sends the submit responses and receipts that are on hold. */
  releaseHeld(): void;
  dropConnections(): void;
  /** Forgets the behavior, and everything that is held or unacknowledged. */
  reset(): void;
  stop(): Promise<void>;
};

function readMessage(pdu: SubmitPdu): ReceivedMessage {
  return {
    id: randomBytes(8).toString('hex'),
    from: pdu.source_addr,
    to: pdu.destination_addr,
    body: (pdu.message_payload ?? pdu.short_message).message,
    isLong: pdu.message_payload !== undefined,
  };
}

/** Starts an SMS centre that speaks SMPP 3.4 and sends nothing to any phone. */
export async function startSmsc(options: SmscOptions): Promise<Smsc> {
  let receipts = createReceiptQueue(options.onReceiptAcknowledged);
  const heldCalls: (() => void)[] = [];
  let behavior = structuredClone(DEFAULT_BEHAVIOR);

  function acceptSubmit(session: Session, pdu: SubmitPdu, messageId: string): void {
    const sendResponse = (): void => session.send(pdu.response({ message_id: messageId }));
    const receipt = buildReceipt(messageId, behavior);
    const sendReceipt = (): void => receipts.add({ ...receipt });
    const stepsByTiming = {
      normal: [sendResponse, sendReceipt],
      early: [sendReceipt, sendResponse],
      repeated: [sendResponse, sendReceipt, sendReceipt],
      held: [sendResponse, () => heldCalls.push(sendReceipt)],
    };
    const steps = pdu.registered_delivery ? stepsByTiming[behavior.receiptTiming] : [sendResponse];
    steps.forEach((runStep) => runStep());
  }

  function handleSubmit(session: Session, pdu: SubmitPdu): void {
    const action = behavior.submitActions.shift() ?? 'accept';
    if (isRefusal(action)) {
      session.send(pdu.response({ command_status: REFUSAL_STATUSES[action] }));
      return;
    }
    const message = readMessage(pdu);
    options.onMessage?.(message);
    if (action === 'accept') acceptSubmit(session, pdu, message.id);
    if (action === 'hold') heldCalls.push(() => acceptSubmit(session, pdu, message.id));
    if (action === 'drop') session.destroy();
  }

  function handleSession(session: Session): void {
    session.socket.setNoDelay();
    // Without a listener, a connection reset would end the process.
    session.on('error', () => session.destroy());
    session.on('bind_transceiver', (pdu) => {
      if (behavior.isSilent) return;
      const { systemId, password } = SMSC_CREDENTIALS;
      if (pdu.system_id !== systemId || pdu.password !== password) {
        session.send(pdu.response({ command_status: STATUS_INVALID_PASSWORD }));
        return;
      }
      session.send(pdu.response());
      receipts.attachSession(session);
    });
    session.on('submit_sm', (pdu) => {
      if (!behavior.isSilent) handleSubmit(session, pdu);
    });
    session.on('enquire_link', (pdu) => {
      if (!behavior.isSilent) session.send(pdu.response());
    });
    session.on('unbind', (pdu) => {
      session.send(pdu.response());
      session.close();
    });
  }

  const server = createServer(options.tls ?? {}, handleSession);
  const dropConnections = (): void => [...server.sessions].forEach((session) => session.destroy());
  await once(server.listen(options.port, '127.0.0.1'), 'listening');

  return {
    port: (server.address() as AddressInfo).port,
    setBehavior(overrides) {
      behavior = structuredClone({ ...DEFAULT_BEHAVIOR, ...overrides });
    },
    releaseHeld: () => heldCalls.splice(0).forEach((call) => call()),
    dropConnections,
    reset() {
      dropConnections();
      behavior = structuredClone(DEFAULT_BEHAVIOR);
      heldCalls.length = 0;
      receipts = createReceiptQueue(options.onReceiptAcknowledged);
    },
    async stop() {
      dropConnections();
      await once(server.close(), 'close');
    },
  };
}
