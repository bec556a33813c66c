import { fireEvent, screen } from '@testing-library/react-native';
import { type ReactNode, useState } from 'react';
import { Modal } from 'react-native';

import { renderComponent } from '../testing/renderComponent';
import { Button } from './Button';
import { Sheet } from './Sheet';

function SheetButton({ name, children }: { name: string; children?: ReactNode }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button label={`Open ${name}`} onPress={() => setIsOpen(true)} />
      <Sheet isVisible={isOpen} title={name} onClose={() => setIsOpen(false)}>
        {children}
      </Sheet>
    </>
  );
}

async function openThreeSheets() {
  await renderComponent(
    <SheetButton name="first">
      <SheetButton name="second">
        <SheetButton name="third" />
      </SheetButton>
    </SheetButton>,
  );
  for (const name of ['first', 'second', 'third']) {
    fireEvent.press(screen.getByRole('button', { name: `Open ${name}` }));
  }
}

it('shows nested sheets in one native modal, with only the top one accessible', async () => {
  await openThreeSheets();

  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
  expect(screen.getByRole('heading')).toHaveTextContent('third');
});

it("closes only the top sheet on Android's back button", async () => {
  await openThreeSheets();

  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

  expect(screen.getByRole('heading')).toHaveTextContent('second');
});
