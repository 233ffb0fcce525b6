import { screen } from '@testing-library/react-native';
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
