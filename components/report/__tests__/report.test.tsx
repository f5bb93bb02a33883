import { screen } from '@testing-library/react-native';

import { pressControl } from '@/test/helpers/renderApp';
import { createPhotos, openRouteDetails, openTab } from '@/test/helpers/routeDetails';

async function openReport(options: Parameters<typeof openRouteDetails>[0]) {
  await openRouteDetails(options);
  await openTab('Report');
}

describe('Report', () => {
  it('shows the six statistics', async () => {
    await openReport({ pause: [4, 6] });
    const statistics = screen.getAllByLabelText(/^\w+: \d/);
    expect(statistics.map((statistic) => statistic.props['aria-label'])).toEqual([
      'Distance: 0.67 km',
      'Moving: 8:00',
      'Paused: 2:00',
      'Total: 10:00',
      'Average: 5.0 km/h',
      'Maximum: 5.0 km/h',
    ]);
  });

  it('describes the chart to a screen reader', async () => {
    await openReport({ moods: ['😟', '😌'], pause: [4, 6] });
    expect(screen.getByRole('img', { name: /^Chart/ })).toHaveAccessibleName(
      /Anxious at 10:02, Calm at 10:07\..* 1 pause, 2 min in all\./,
    );
  });

  it('counts each mood', async () => {
    await openReport({ moods: ['😟', '😌', '😌'] });
    expect(screen.getByLabelText('Calm: 2')).toBeOnTheScreen();
    expect(screen.getByLabelText('Anxious: 1')).toBeOnTheScreen();
  });

  it('charts a mood that is added to a walk without any', async () => {
    await openReport({});
    await pressControl('Add a mood');
    await pressControl('Calm', 'radio');
    await pressControl('Save mood');
    expect(await screen.findByText('You felt calm')).toBeOnTheScreen();
  });

  it('has no chart for a walk with no track and no mood', async () => {
    await openReport({ pointCount: 0 });
    expect(screen.getByText(/^No moods on this walk/)).toBeOnTheScreen();
    expect(screen.queryByRole('img', { name: /^Chart/ })).toBeNull();
  });

  it('mounts only the strip items in view among 500 photos', async () => {
    await openReport({ media: createPhotos(500) });
    expect(screen.getByText('500')).toBeOnTheScreen();
    expect(screen.getAllByRole('button', { name: /^Photo at/ }).length).toBeLessThan(15);
  });
});
