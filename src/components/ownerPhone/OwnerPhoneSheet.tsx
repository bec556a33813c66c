import type { ReactElement } from 'react';

import { OwnerPhoneForm, type OwnerPhoneFormProps } from './OwnerPhoneForm';

type OwnerPhoneSheetProps = OwnerPhoneFormProps & { isVisible: boolean };

/** Mounts the form anew each time, so a number typed for one parcel never carries to another. */
export function OwnerPhoneSheet({
  isVisible,
  ...props
}: OwnerPhoneSheetProps): ReactElement | null {
  return isVisible ? <OwnerPhoneForm key={props.parcel.id} {...props} /> : null;
}
