import {act, screen, waitFor} from '@testing-library/react-native';

import {
  buildAdminDashboard,
  buildEmployeeDashboard,
  buildExpenseEntry,
  buildMember,
  buildPage,
} from '../../factories';
import {createDeferredReply} from '../../fakes';
import {renderApp} from '../../support';

const HOMES = [
  {
    role: 'admin' as const,
    responses: {
      'GET /dashboard': buildAdminDashboard({
        employee_count: 1,
        total_cash_out: '777.00',
      }),
      'GET /members': buildPage([buildMember({name: 'First row'})]),
    },
  },
  {
    role: 'employee' as const,
    responses: {
      'GET /dashboard/employee': buildEmployeeDashboard({balance: '777.00'}),
      'GET /members/{id}/timeline': buildPage([
        buildExpenseEntry({note: 'First row'}),
      ]),
    },
  },
];

test.each(HOMES)(
  'the $role home is complete after three parallel requests',
  async ({role, responses}) => {
    const {api, platform, restartApp} = await renderApp({role});
    await waitFor(() => expect(platform.sockets).toHaveLength(1));
    const deferredReplies = Object.keys({'GET /me': null, ...responses}).map(
      route => {
        const deferredReply = createDeferredReply();
        api.on(route, deferredReply.reply);
        return deferredReply;
      },
    );
    api.requests.length = 0;
    // Device registration is a POST, and the screen does not wait for it.
    const listQueries = () =>
      api.requests.filter(({method}) => method === 'GET');

    await restartApp();
    await waitFor(() => expect(listQueries()).toHaveLength(3));
    await act(async () =>
      Object.values(responses).forEach((body, index) =>
        deferredReplies[index + 1].resolve(body),
      ),
    );

    expect(await screen.findByText('₹777')).toBeVisible();
    expect(screen.getByText('First row')).toBeVisible();
    expect(listQueries()).toHaveLength(3);
  },
);
