import { screen } from '@testing-library/react-native';
import { pressButton } from '../support/controls';
import { actAndFlush, renderApp } from '../support/renderApp';
import { TestTeam } from '../support/TestTeam';

test('a tapped notification opens its service in another team', async () => {
  const team = new TestTeam();
  const youthTeam = new TestTeam({ name: 'Youth Band' }, team.server);
  team.db.putMember(youthTeam.id, team.member.id, 'member');
  const service = youthTeam.addService({ title: 'Youth Night' });
  const app = await renderApp(team, team.member);

  await actAndFlush(() =>
    app.device.notifications.tap({
      teamId: youthTeam.id,
      serviceId: service.id,
    }),
  );

  expect(screen.getByRole('heading', { name: 'Youth Night' })).toBeTruthy();
  expect(screen.getByRole('button', { name: 'Back' })).toBeOnTheScreen();
});

test('a notification tapped over an editor opens once the editor closes', async () => {
  const team = new TestTeam();
  const service = team.addService({ title: 'Prayer Night' });
  const app = await renderApp(team, team.leader);
  await pressButton('+ Service');

  await actAndFlush(() =>
    app.device.notifications.tap({ teamId: team.id, serviceId: service.id }),
  );
  await pressButton('Close');

  expect(screen.getByRole('button', { name: 'Share setlist' })).toBeTruthy();
});
