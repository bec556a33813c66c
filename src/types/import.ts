import type { Schemas } from './schemas';

export type ImportJob = Schemas['ImportJobResponse'];
export type ImportErrorCode = Schemas['ImportErrorCode'];
export type ImportDiff = Schemas['ImportDiff'];
export type ImportDetails = Schemas['ImportDetails'];
export type ImportShape = Schemas['ImportShape'];
export type Column = Schemas['Column'];
export type ColumnMap = Schemas['ColumnMap'];
export type ConfirmRequest = Schemas['ConfirmRequest'];
