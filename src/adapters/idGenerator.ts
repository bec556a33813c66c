import { randomUUID } from 'expo-crypto';

export type IdGeneratorAdapter = {
  /** Returns a version 4 UUID. */
  generateId(): string;
};

export const nativeIdGeneratorAdapter: IdGeneratorAdapter = { generateId: randomUUID };
