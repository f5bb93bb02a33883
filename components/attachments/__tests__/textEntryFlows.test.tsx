import { act, fireEvent, screen } from '@testing-library/react-native';

import { chooseFromAddMenu, startAttachmentWalk, stopWalk } from '@/test/helpers/attachmentWalk';
import { pressControl } from '@/test/helpers/renderApp';

function typeNote(text: string) {
  fireEvent.changeText(screen.getByPlaceholderText('What do you notice?'), text);
}

describe('the Mood sheet', () => {
  it('saves the mood and its words with the stamp of when it opened', async () => {
    const { clock, walker, walkFor, listRouteAttachments } = await startAttachmentWalk();
    const expectedStamp = { t: clock.getTimeMs(), ...walker.position };
    await chooseFromAddMenu('Mood');
    await walkFor(30);
    await pressControl('Grateful', 'radio');
    fireEvent.changeText(screen.getByLabelText('A few words about this mood'), 'Sun at last');
    await pressControl('Save mood');
    expect(await listRouteAttachments()).toMatchObject([
      { ...expectedStamp, emoji: '🥰', text: 'Sun at last' },
    ]);
  });

  it('says when and where on the walk the mood is', async () => {
    await startAttachmentWalk();
    await chooseFromAddMenu('Mood');
    expect(await screen.findByText(/8:13 · 0\.08 km into your walk$/)).toBeOnTheScreen();
  });

  it('cannot be saved without a mood', async () => {
    await startAttachmentWalk();
    await chooseFromAddMenu('Mood');
    expect(screen.getByRole('button', { name: 'Save mood' })).toBeDisabled();
  });
});

describe('the Note sheet', () => {
  it('counts the characters and says when they reach the limit', async () => {
    await startAttachmentWalk();
    await chooseFromAddMenu('Note');
    typeNote('a'.repeat(2000));
    expect(screen.getByText('2,000 / 2,000')).toBeOnTheScreen();
    expect(screen.getByText('You have reached the limit.')).toBeOnTheScreen();
  });

  it('keeps its text after a dismissal', async () => {
    await startAttachmentWalk();
    await chooseFromAddMenu('Note');
    typeNote('A heron');
    await pressControl('Close');
    await chooseFromAddMenu('Note');
    expect(screen.getByDisplayValue('A heron')).toBeOnTheScreen();
  });

  it('does not carry its text into the next walk', async () => {
    await startAttachmentWalk();
    await chooseFromAddMenu('Note');
    typeNote('A heron');
    await pressControl('Close');
    await stopWalk();
    await pressControl('Discard');
    await pressControl('Discard walk');
    await pressControl('Start');
    await chooseFromAddMenu('Note');
    expect(screen.getByText('0 / 2,000')).toBeOnTheScreen();
  });

  it('is empty again after a save', async () => {
    await startAttachmentWalk();
    await chooseFromAddMenu('Note');
    typeNote('A heron');
    await pressControl('Save note');
    await chooseFromAddMenu('Note');
    expect(screen.getByText('0 / 2,000')).toBeOnTheScreen();
  });

  it('says "Could not save item" and keeps its text when the write fails', async () => {
    const { faults } = await startAttachmentWalk();
    await chooseFromAddMenu('Note');
    typeNote('A heron');
    faults.scheduleFault('kill');
    await pressControl('Save note');
    expect(await screen.findByText('Could not save item')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('A heron')).toBeOnTheScreen();
  });

  it('F2: keeps a note that is open when the free limit stops the walk', async () => {
    const { clock, services, listRouteAttachments } = await startAttachmentWalk({
      fullUnlocked: false,
    });
    await chooseFromAddMenu('Note');
    typeNote('A heron');
    clock.advanceTime(20 * 60_000);
    await act(async () => services.recorder.checkTime());
    await pressControl('Save note');
    expect(await screen.findByRole('heading', { name: 'Save route' })).toBeOnTheScreen();
    expect(await listRouteAttachments()).toMatchObject([{ text: 'A heron' }]);
  });
});
