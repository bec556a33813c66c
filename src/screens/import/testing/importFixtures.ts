import type { ImportDetails, ImportDiff, ImportJob } from '../../../types/import';

function createDiff(overrides: Partial<ImportDiff> = {}): ImportDiff {
  return {
    addedCount: 3,
    updatedCount: 0,
    unchangedCount: 0,
    missingCount: 0,
    movedCount: 0,
    removableCount: 0,
    addedWithPhoneCount: 3,
    ...overrides,
  };
}

/** The ready preview of a first import of three parcels. */
export function createImportJob(overrides: Partial<ImportJob> = {}): ImportJob {
  return {
    id: '7',
    projectId: '100',
    fileName: '죽산면_2차.zip',
    state: 'previewReady',
    step: 'preview',
    errorCode: null,
    errorSubjects: [],
    columns: [
      { index: 0, name: 'PNU', samples: ['5221032021104120003'] },
      { index: 1, name: '경작자', samples: ['박순자', '최영길', '정만수'] },
      { index: 2, name: '연락처', samples: ['010-****-4821', '010-****-0937'] },
      { index: 3, name: '리', samples: ['죽산리', '홍산리'] },
      { index: 4, name: '지번', samples: ['412-3', '415'] },
    ],
    columnMap: { parcelNo: [0], ownerName: 1, ownerPhone: 2, crop: null, address: null },
    rowCount: 3,
    crsAssumed: false,
    parcelsOk: 3,
    parcelsRejected: 0,
    parcelsWithoutPhone: 0,
    areaM2: '6000.00',
    rejects: [],
    diff: createDiff(),
    removeMissing: false,
    messageCount: 0,
    createdAt: '2027-08-12T07:42:00+09:00',
    ...overrides,
  };
}

/** A re-upload with every kind of row. */
export const REUPLOAD_JOB = createImportJob({
  rowCount: 1287,
  parcelsOk: 1284,
  parcelsRejected: 3,
  parcelsWithoutPhone: 2,
  areaM2: '3822480.00',
  rejects: [
    {
      row: 88,
      label: '죽산리 120',
      reason: 'invalidGeometry',
      detail: 'selfIntersection',
      duplicateOfRow: null,
    },
    {
      row: 341,
      label: '홍산리 77',
      reason: 'duplicateParcelNo',
      detail: 'duplicate',
      duplicateOfRow: 340,
    },
    { row: 902, label: '', reason: 'invalidParcelNo', detail: 'empty', duplicateOfRow: null },
  ],
  diff: createDiff({
    addedCount: 1,
    updatedCount: 2,
    unchangedCount: 1281,
    missingCount: 2,
    movedCount: 1,
    removableCount: 1,
  }),
});

export const REUPLOAD_DETAILS: ImportDetails = {
  warnings: [
    { row: 12, label: '죽산리 412-12', reason: 'invalidPhone', value: '063-****-0003' },
    { row: 40, label: '죽산리 413-8', reason: 'phoneDropped', value: '' },
  ],
  added: [{ row: 1287, label: '연포리 9' }],
  updated: [
    { row: 40, label: '죽산리 413-8', fields: ['ownerName', 'ownerPhone'], movedM: null },
    {
      row: 77,
      label: '전북특별자치도 김제시 죽산면 죽산리 산 1412-33',
      fields: ['geometry'],
      movedM: 1200,
    },
  ],
  missing: [
    { label: '신흥리 5', removable: true },
    { label: '신흥리 6', removable: false },
  ],
};
