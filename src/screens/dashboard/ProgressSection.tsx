import type { ReactElement } from 'react';

import { ListGroup } from '../../components/ListGroup';
import type { Progress } from '../../types/parcel';
import { ProgressRow } from './ProgressRow';

type NamedProgress = Progress & { id: string | null; name: string };

type ProgressSectionProps = { title: string; rows: readonly NamedProgress[] };

export function ProgressSection({ title, rows }: ProgressSectionProps): ReactElement | null {
  if (rows.length === 0) return null;
  return (
    <ListGroup title={title}>
      {rows.map((row) => (
        <ProgressRow
          key={String(row.id)}
          name={row.name}
          progressPercent={row.progressPercent}
          completedAreaM2={row.statusTotals.completed.areaM2}
          totalAreaM2={row.totalAreaM2}
        />
      ))}
    </ListGroup>
  );
}
