import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';

import {
  BalanceCard,
  Button,
  SwipeableRow,
  TabHeader,
  TextLink,
  useConfirm,
  useToast,
} from '../../src/components';
import {lightPalette} from '../../src/theme/colors';
import {renderComponent} from './renderComponent';

function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', {name}));
}

describe('Button', () => {
  test('ignores a second tap while its action is pending', () => {
    const onPress = jest.fn(() => new Promise(() => {}));
    renderComponent(<Button label="Save" onPress={onPress} />);

    pressButton('Save');
    pressButton('Save');

    expect(onPress).toHaveBeenCalledTimes(1);
  });

  test('accepts a tap again after its action has finished', async () => {
    const onPress = jest.fn(async () => {});
    renderComponent(<Button label="Save" onPress={onPress} />);
    await act(async () => pressButton('Save'));

    await act(async () => pressButton('Save'));

    expect(onPress).toHaveBeenCalledTimes(2);
  });

  describe('whose action asks for confirmation', () => {
    function DeleteButton() {
      const confirm = useConfirm();
      async function deleteSite() {
        await confirm({title: 'Delete the site?', confirmLabel: 'Yes'});
        await new Promise(() => {});
      }
      return <Button label="Delete" onPress={deleteSite} />;
    }

    const getDeleteButton = () =>
      screen.getByLabelText('Delete', {includeHiddenElements: true});

    test('is not busy while the dialog is open', () => {
      renderComponent(<DeleteButton />);

      pressButton('Delete');

      expect(getDeleteButton()).not.toBeBusy();
    });

    test('is busy after the user confirms', () => {
      renderComponent(<DeleteButton />);
      pressButton('Delete');

      pressButton('Yes');

      expect(getDeleteButton()).toBeBusy();
    });
  });
});

test.each([
  ['Delete', true],
  ['Cancel', false],
])(
  'pressing %s in the confirm dialog resolves to %s',
  async (label, expected) => {
    const onAnswer = jest.fn();
    function ConfirmTrigger() {
      const confirm = useConfirm();
      return (
        <TextLink
          label="Open"
          onPress={() =>
            confirm({title: 'Delete the site?', confirmLabel: 'Delete'}).then(
              onAnswer,
            )
          }
        />
      );
    }
    renderComponent(<ConfirmTrigger />);
    pressButton('Open');

    pressButton(label);

    await waitFor(() => expect(onAnswer).toHaveBeenCalledWith(expected));
  },
);

describe('a toast', () => {
  function ToastTrigger() {
    const showToast = useToast();
    return <Button label="Save" onPress={() => showToast('Saved')} />;
  }

  beforeEach(() => {
    jest.useFakeTimers();
    renderComponent(<ToastTrigger />);
  });

  afterEach(() => jest.useRealTimers());

  test('shows its message', () => {
    pressButton('Save');

    expect(screen.getByText('Saved')).toBeOnTheScreen();
  });

  test('disappears by itself', () => {
    pressButton('Save');

    act(() => jest.runOnlyPendingTimers());

    expect(screen.queryByText('Saved')).toBeNull();
  });
});

test('a swipe action is available as an accessibility action', () => {
  const onRepeat = jest.fn();
  renderComponent(
    <SwipeableRow
      recordId="1"
      title="Diesel"
      onPress={jest.fn()}
      actions={[
        {label: 'Repeat', icon: 'repeat', tone: 'primary', onPress: onRepeat},
      ]}
    />,
  );

  fireEvent(
    screen.getByRole('button', {name: 'Diesel'}),
    'accessibilityAction',
    {nativeEvent: {actionName: 'Repeat'}},
  );

  expect(onRepeat).toHaveBeenCalledTimes(1);
});

test('a negative balance is red', () => {
  renderComponent(<BalanceCard label="Cash with you" amount="-450.50" />);

  expect(screen.getByText('−₹450.50')).toHaveStyle({
    color: lightPalette.danger,
  });
});

test('the bell states the unread count to screen readers', () => {
  renderComponent(
    <TabHeader
      title="Review"
      unreadCount={2}
      onOpenNotifications={jest.fn()}
    />,
  );

  expect(
    screen.getByRole('button', {name: 'Notifications, 2 unread'}),
  ).toBeOnTheScreen();
});
