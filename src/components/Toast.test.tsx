import { screen, within } from '@testing-library/react-native';
import { useState } from 'react';
import { pressButton } from '../testing/interactions';
import { renderScreen } from '../testing/renderScreen';
import { Button, Sheet, showToast } from '.';

function SheetScreen() {
  const [isOpen, setIsOpen] = useState(false);
  function saveAndClose() {
    showToast('Saved');
    setIsOpen(false);
  }
  return (
    <>
      <Button label="Open" onPress={() => setIsOpen(true)} />
      <Sheet visible={isOpen} title="Editor" onClose={saveAndClose}>
        <Button label="Save" onPress={() => showToast('Saved')} />
      </Sheet>
    </>
  );
}

beforeEach(async () => {
  await renderScreen(SheetScreen);
  await pressButton('Open');
});

test('a toast appears inside the modal of an open sheet', async () => {
  await pressButton('Save');

  expect(
    within(screen.getByLabelText('Editor')).getByText('Saved'),
  ).toBeOnTheScreen();
});

test('a toast stays when its sheet closes', async () => {
  await pressButton('Close');

  expect(screen.getByText('Saved')).toBeOnTheScreen();
});
