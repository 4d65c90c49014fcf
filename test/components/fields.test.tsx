import {NavigationContainer} from '@react-navigation/native';
import {yupResolver} from '@hookform/resolvers/yup';
import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {useForm} from 'react-hook-form';
import {object, string} from 'yup';

import {
  AmountField,
  DateField,
  FormScreen,
  NoteField,
  SelectField,
} from '../../src/components';
import {
  addDays,
  createAmountRule,
  createDateRule,
  createTextRule,
  formatFullDate,
  getToday,
} from '../../src/utils';
import {expectAccessibleControls} from '../support/accessibility';
import {renderComponent} from './renderComponent';

const schema = object({
  amount: createAmountRule(),
  date: createDateRule(),
  site: string().defined(),
  note: createTextRule(),
});

function ExampleForm({date, onSubmit}: {date: string; onSubmit: jest.Mock}) {
  const {control, handleSubmit} = useForm({
    resolver: yupResolver(schema),
    defaultValues: {amount: '60', date, site: '', note: ''},
  });
  return (
    <FormScreen
      submit={{
        label: 'Submit',
        onPress: handleSubmit(values => onSubmit(values)),
      }}>
      <AmountField control={control} name="amount" label="Amount" />
      <DateField control={control} name="date" label="Date" />
      <SelectField
        control={control}
        name="site"
        label="Site"
        options={[{value: 'baner', label: 'Baner flat'}]}
      />
      <NoteField control={control} name="note" label="Note" />
    </FormScreen>
  );
}

function renderForm(date = '2024-06-01') {
  const onSubmit = jest.fn();
  renderComponent(
    <NavigationContainer>
      <ExampleForm date={date} onSubmit={onSubmit} />
    </NavigationContainer>,
  );
  return onSubmit;
}

function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', {name}));
}

async function submitForm(onSubmit: jest.Mock) {
  pressButton('Submit');
  await waitFor(() => expect(onSubmit).toHaveBeenCalled());
  return onSubmit.mock.calls[0][0];
}

test('a typed amount is submitted as a decimal string', async () => {
  const onSubmit = renderForm();
  fireEvent.changeText(screen.getByLabelText('Amount'), 'Rs 1,250.5');

  expect(await submitForm(onSubmit)).toMatchObject({amount: '1250.50'});
});

test('an ambiguous amount is refused beside the field', async () => {
  renderForm();
  fireEvent.changeText(screen.getByLabelText('Amount'), '45,50');

  pressButton('Submit');

  expect(await screen.findByText(/Use a dot for paise/)).toBeOnTheScreen();
});

test('an amount gets its commas when the field loses focus', () => {
  renderForm();
  fireEvent.changeText(screen.getByLabelText('Amount'), '125000');

  fireEvent(screen.getByLabelText('Amount'), 'blur');

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('1,25,000');
});

test('a day of an earlier month can be chosen', async () => {
  const onSubmit = renderForm();
  pressButton(/^Date/);

  pressButton('Previous month');
  pressButton('31 May 2024');

  expect(await submitForm(onSubmit)).toMatchObject({date: '2024-05-31'});
});

test('the month picker reaches another year', () => {
  renderForm();
  pressButton(/^Date/);

  pressButton('June 2024');
  pressButton('Previous year');
  pressButton('March 2023');

  expect(screen.getByRole('button', {name: '1 Mar 2023'})).toBeEnabled();
});

test('a future day cannot be chosen', () => {
  const futureDate = addDays(getToday(), 2);
  renderForm(futureDate);

  pressButton(/^Date/);

  expect(
    screen.getByRole('button', {name: formatFullDate(futureDate)}),
  ).toBeDisabled();
});

test('a chosen option is submitted', async () => {
  const onSubmit = renderForm();
  pressButton('Site, Choose');

  fireEvent.press(screen.getByRole('radio', {name: 'Baner flat'}));

  expect(await submitForm(onSubmit)).toMatchObject({site: 'baner'});
});

test('every control of a form with an open calendar has a role and a label', () => {
  renderForm();

  pressButton(/^Date/);

  expectAccessibleControls();
});
