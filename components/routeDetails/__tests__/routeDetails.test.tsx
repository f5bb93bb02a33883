import { fireEvent, screen } from '@testing-library/react-native';

import { FakeMapView } from '@/dev/fakes/FakeMapView';
import { getRoute } from '@/lib/routes/routeQueries';
import { pressControl, renderApp } from '@/test/helpers/renderApp';
import { openRouteDetails, openTab } from '@/test/helpers/routeDetails';
import { createTestDevice } from '@/test/helpers/testDevice';

async function openEditSheet() {
  await pressControl('More actions');
  await pressControl('Edit title and description');
}

describe('Route Details', () => {
  it('shows the date, distance and duration under the title', async () => {
    await openRouteDetails();
    expect(screen.getByRole('heading', { name: 'Morning walk' })).toBeOnTheScreen();
    expect(screen.getByText('Yesterday, 10:00 · 0.84 km · 10 min')).toBeOnTheScreen();
  });

  it('draws the line with its start and end', async () => {
    await openRouteDetails();
    expect(screen.getByTestId('map-run-medium')).toHaveTextContent('medium line of 121 points');
    expect(screen.getByTestId('map-pin-start')).toBeOnTheScreen();
    expect(screen.getByTestId('map-pin-end')).toBeOnTheScreen();
  });

  it('shows the pause time under the map', async () => {
    await openRouteDetails({ pause: [4, 6] });
    expect(screen.getByLabelText('Paused: 2:00')).toBeOnTheScreen();
  });

  it('explains a walk with no track in place of the map', async () => {
    await openRouteDetails({ pointCount: 0 });
    expect(screen.getByText('No path recorded')).toBeOnTheScreen();
    expect(screen.queryByTestId('map-view')).toBeNull();
  });

  it('says that an unknown route is not in the journal', async () => {
    await renderApp(await createTestDevice(), { path: '/route/unknown' });
    expect(await screen.findByText('This route is no longer in your journal.')).toBeOnTheScreen();
  });

  it('opens the whole description in a sheet', async () => {
    await openRouteDetails({ description: 'No podcast, no plan.' });
    await pressControl('No podcast, no plan.');
    expect(screen.getByLabelText('Morning walk')).toHaveTextContent(/No podcast, no plan\./);
  });

  it('opens the share options', async () => {
    await openRouteDetails();
    await pressControl('Share');
    expect(screen.getByRole('button', { name: /GPX/ })).toBeOnTheScreen();
  });

  it('deletes the route after a confirmation and returns to Routes', async () => {
    const { device } = await openRouteDetails();
    await pressControl('More actions');
    await pressControl('Delete route');
    await pressControl('Delete route');
    expect(await screen.findByText('No routes yet')).toBeOnTheScreen();
    expect(await getRoute(device.journal.database, 'route')).toBeNull();
  });
});

describe('editing the route', () => {
  it('shows the new title after a save', async () => {
    await openRouteDetails();
    await openEditSheet();
    fireEvent.changeText(screen.getByLabelText('Title'), 'Canal path');
    await pressControl('Save');
    expect(await screen.findByRole('heading', { name: 'Canal path' })).toBeOnTheScreen();
  });

  it('refuses an empty title', async () => {
    await openRouteDetails();
    await openEditSheet();
    fireEvent.changeText(screen.getByLabelText('Title'), ' ');
    expect(screen.getByText('Give this walk a title.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it('keeps typed text when the sheet is dismissed', async () => {
    await openRouteDetails();
    await openEditSheet();
    fireEvent.changeText(screen.getByLabelText('Description'), 'Half a thought');
    await pressControl('Close');
    await openEditSheet();
    expect(screen.getByDisplayValue('Half a thought')).toBeOnTheScreen();
  });

  it('reports a failed write in the sheet', async () => {
    const { device } = await openRouteDetails();
    await openEditSheet();
    device.faults.scheduleFault('fail', 0);
    await pressControl('Save');
    expect(await screen.findByText(/Could not save that change/)).toBeOnTheScreen();
  });
});

describe('editing an attachment', () => {
  async function editNote() {
    await openTab('Timeline');
    await pressControl(/^Note,/);
    await pressControl('Edit note');
    fireEvent.changeText(screen.getByDisplayValue('A heron'), 'Two herons');
    await pressControl(/^Save/);
    await screen.findByText('Two herons');
    await openTab('Map');
  }

  it('does not read the track again', async () => {
    const { services } = await openRouteDetails({ notes: ['A heron'] });
    const selectAll = jest.spyOn(services.journal.database, 'selectAll');
    await editNote();
    const tables = selectAll.mock.calls.map(([sql]) => /FROM (\w+)/.exec(sql)?.[1]);
    expect(tables).toContain('attachments');
    expect(tables).not.toContain('track_points');
  });

  it('does not send the line to the map again', async () => {
    await openRouteDetails({ notes: ['A heron'] });
    // Routes, under this screen, has a map too.
    const mapView = screen.UNSAFE_getAllByType(FakeMapView).at(-1)!;
    const { lineChunks } = mapView.props;
    await editNote();
    expect(mapView.props.lineChunks).toBe(lineChunks);
  });
});
