import { fireEvent, screen } from '@testing-library/react-native';

import { listAttachments } from '@/lib/attachments/attachmentQueries';
import { press } from '@/test/helpers/renderApp';
import { openRouteDetails, openTab } from '@/test/helpers/routeDetails';

async function openTimeline(options: Parameters<typeof openRouteDetails>[0]) {
  const { device } = await openRouteDetails(options);
  await openTab('Timeline');
  return {
    ...device,
    listRouteAttachments: () => listAttachments(device.journal.database, 'route'),
  };
}

describe('AttachmentActionsSheet', () => {
  it('edits a mood', async () => {
    await openTimeline({ moods: ['😌'] });
    await press(/^Calm,/);
    await press('Edit mood');
    await press('Tired', 'radio');
    await press('Save mood');
    expect(await screen.findByRole('button', { name: /^Tired,/ })).toBeOnTheScreen();
  });

  it('edits a note, starting from its text', async () => {
    const { listRouteAttachments } = await openTimeline({ notes: ['A heron'] });
    await press(/^Note,/);
    await press('Edit note');
    fireEvent.changeText(screen.getByDisplayValue('A heron'), 'An egret');
    await press('Save note');
    expect(await listRouteAttachments()).toMatchObject([{ text: 'An egret' }]);
  });

  it('deletes a note only after a confirmation', async () => {
    const { listRouteAttachments } = await openTimeline({ notes: ['A heron'] });
    await press(/^Note,/);
    await press('Delete note');
    expect(await listRouteAttachments()).toHaveLength(1);
    await press('Delete');
    expect(await listRouteAttachments()).toEqual([]);
  });

  it.each([
    [{ origin: 'inApp', assetId: null }, /there is no other copy/],
    [{ origin: 'inApp', assetId: 'asset' }, /stays in your photo library/],
    [{ origin: 'autoAdded', assetId: 'asset' }, /stays in your photo library/],
  ] as const)('says what remains of a photo with %o', async (fields, expectedMessage) => {
    await openTimeline({ media: [{ kind: 'photo', ...fields }] });
    await press(/^Photo,/);
    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });
});
