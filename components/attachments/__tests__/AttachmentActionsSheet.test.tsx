import { fireEvent, screen } from '@testing-library/react-native';

import { listAttachments } from '@/lib/attachments/attachmentQueries';
import { pressControl } from '@/test/helpers/renderApp';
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
    await pressControl(/^Calm,/);
    await pressControl('Edit mood');
    await pressControl('Tired', 'radio');
    await pressControl('Save mood');
    expect(await screen.findByRole('button', { name: /^Tired,/ })).toBeOnTheScreen();
  });

  it('edits a note, starting from its text', async () => {
    const { listRouteAttachments } = await openTimeline({ notes: ['A heron'] });
    await pressControl(/^Note,/);
    await pressControl('Edit note');
    fireEvent.changeText(screen.getByDisplayValue('A heron'), 'An egret');
    await pressControl('Save note');
    expect(await listRouteAttachments()).toMatchObject([{ text: 'An egret' }]);
  });

  it('deletes a note only after a confirmation', async () => {
    const { listRouteAttachments } = await openTimeline({ notes: ['A heron'] });
    await pressControl(/^Note,/);
    await pressControl('Delete note');
    expect(await listRouteAttachments()).toHaveLength(1);
    await pressControl('Delete');
    expect(await listRouteAttachments()).toEqual([]);
  });

  it.each([
    [{ origin: 'inApp', assetId: null }, /there is no other copy/],
    [{ origin: 'inApp', assetId: 'asset' }, /stays in your photo library/],
    [{ origin: 'autoAdded', assetId: 'asset' }, /stays in your photo library/],
  ] as const)('says what remains of a photo with %o', async (fields, expectedMessage) => {
    await openTimeline({ media: [{ kind: 'photo', ...fields }] });
    await pressControl(/^Photo,/);
    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });
});
