/** The part of npm `smpp` that the simulator uses. The package ships no types. */
declare module 'smpp' {
  import type { Server as NetServer } from 'node:net';

  export type Pdu = {
    command_status: number;
    response(fields?: Record<string, unknown>): Pdu;
  };
  export type BindPdu = Pdu & { system_id: string; password: string };
  export type SubmitPdu = Pdu & {
    source_addr: string;
    destination_addr: string;
    registered_delivery: number;
    short_message: { message: string };
    message_payload?: { message: string };
  };
  export type Session = {
    on(event: 'bind_transceiver', listener: (pdu: BindPdu) => void): void;
    on(event: 'submit_sm', listener: (pdu: SubmitPdu) => void): void;
    on(event: 'enquire_link' | 'unbind', listener: (pdu: Pdu) => void): void;
    on(event: 'close' | 'error', listener: () => void): void;
    socket: { setNoDelay(): void };
    send(pdu: Pdu): void;
    deliver_sm(fields: Record<string, unknown>, onResponse: (pdu: Pdu) => void): void;
    close(): void;
    destroy(): void;
  };

  export function createServer(
    options: { key?: string; cert?: string },
    onSession: (session: Session) => void,
  ): NetServer & { sessions: Session[] };
}
