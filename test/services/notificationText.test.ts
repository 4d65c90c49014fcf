import {i18n} from '../../src/i18n';
import {describeNotification} from '../../src/services/notificationText';
import {ADMIN_ID, buildNotification, EMPLOYEE_ID} from '../factories';

function getBody(
  overrides: Parameters<typeof buildNotification>[0],
  readerId: string,
) {
  const notification = buildNotification({
    actor_name: 'Anil',
    member_id: EMPLOYEE_ID,
    member_name: 'Ramesh',
    amount: '1200.00',
    category: 'materials',
    reason: null,
    ...overrides,
  });
  return describeNotification(notification, readerId).body;
}

afterEach(() => i18n.changeLanguage('en'));

test.each([
  ['Ramesh spent ₹1,200 on Materials', {type: 'expense_submitted'}, ADMIN_ID],
  [
    'Anil rejected your ₹1,200 for Materials. Reason: No bill',
    {type: 'expense_rejected', reason: 'No bill'},
    EMPLOYEE_ID,
  ],
  ['Ramesh has ₹450 left', {type: 'low_balance', amount: '450.00'}, ADMIN_ID],
  ['You have ₹450 left', {type: 'low_balance', amount: '450.00'}, EMPLOYEE_ID],
  [
    'The business owes you ₹450.50',
    {type: 'low_balance', amount: '-450.50'},
    EMPLOYEE_ID,
  ],
] as const)('an alert reads "%s"', (expected, overrides, readerId) => {
  expect(getBody(overrides, readerId)).toBe(expected);
});

test('a name that looks like a placeholder stays text', () => {
  const overrides = {
    type: 'cash_requested',
    member_name: '$t(appName) {{amount}}',
  } as const;

  expect(getBody(overrides, ADMIN_ID)).toBe(
    '$t(appName) {{amount}} asked for ₹1,200',
  );
});

test("an alert is in the reader's language", async () => {
  await i18n.changeLanguage('hi');

  expect(getBody({type: 'cash_assigned'}, EMPLOYEE_ID)).toBe(
    'Anil ने आपको ₹1,200 दिए',
  );
});
