import { shareAsync } from 'expo-sharing';

import { expoShareDialog } from '../expoShareDialog';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const FILE = { uri: 'file:///cache/Ambleline-Walk.gpx', mimeType: 'application/gpx+xml' };

describe('expoShareDialog', () => {
  it('passes the file with its MIME type', async () => {
    await expoShareDialog.shareFile(FILE);

    expect(shareAsync).toHaveBeenCalledWith(FILE.uri, { mimeType: 'application/gpx+xml' });
  });

  it('rejects when the dialog cannot open', async () => {
    jest.mocked(shareAsync).mockRejectedValueOnce(new Error('Another share request is open'));

    await expect(expoShareDialog.shareFile(FILE)).rejects.toThrow('Another share request');
  });
});
