import { fireEvent, screen } from '@testing-library/react-native';

import { getMessageForCode } from '@/lib/errors/appError';
import {
  startRecordingOnScreen,
  startWalkOnScreen,
  stopWalkOnScreen,
} from '@/test/helpers/recordingScreens';
import { pressControl, renderApp } from '@/test/helpers/renderApp';
import { createTestDevice } from '@/test/helpers/testDevice';

async function openSaveRoute() {
  const device = await createTestDevice();
  const { walker } = await startWalkOnScreen(device);
  await walker.walk(100, { batchSize: 100 });
  await stopWalkOnScreen();
  return device;
}

describe('Save Route', () => {
  it('prefills the title with the date and time', async () => {
    await openSaveRoute();

    expect(screen.getByDisplayValue(/^10 January 2027, 0?8:12$/)).toBeOnTheScreen();
  });

  it('saves the typed title, and Routes lists it behind Route Details', async () => {
    await openSaveRoute();

    fireEvent.changeText(screen.getByLabelText('Title'), 'Canal');
    await pressControl('Save');
    await screen.findByRole('heading', { name: 'Canal' });
    await pressControl('Back');

    expect(await screen.findByRole('button', { name: /^Canal/ })).toBeOnTheScreen();
  });

  it('refuses an empty title', async () => {
    await openSaveRoute();

    fireEvent.changeText(screen.getByLabelText('Title'), '  ');

    expect(screen.getByText('Give this walk a title.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it('stays open with a message when the save fails', async () => {
    const device = await openSaveRoute();

    device.faults.scheduleFault('kill');
    await pressControl('Save');

    expect(await screen.findByText(getMessageForCode('writeFailed'))).toBeOnTheScreen();
  });

  it('returns to an empty Routes after a confirmed discard', async () => {
    await openSaveRoute();

    await pressControl('Discard');
    await pressControl('Discard walk');

    expect(await screen.findByText('No routes yet')).toBeOnTheScreen();
  });

  it('opens again at the next launch', async () => {
    const device = await openSaveRoute();
    screen.unmount();

    await renderApp(device);

    expect(await screen.findByRole('heading', { name: 'Save route' })).toBeOnTheScreen();
  });

  it('says when the walk has no track', async () => {
    await startRecordingOnScreen(await createTestDevice());

    await stopWalkOnScreen();

    expect(screen.getByText('No path was recorded')).toBeOnTheScreen();
  });
});
