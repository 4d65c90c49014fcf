import {NavigationContainer, useNavigation} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {screen, userEvent} from '@testing-library/react-native';

import {Button, Text, useDiscardGuard} from '../../src/components';
import {renderComponent} from './renderComponent';

const Stack = createNativeStackNavigator();

function HomeScreen() {
  return <Text>Home screen</Text>;
}

function DirtyFormScreen() {
  const navigation = useNavigation();
  const allowLeaving = useDiscardGuard(true);
  return (
    <>
      <Button label="Back" onPress={navigation.goBack} />
      <Button
        label="Save"
        onPress={() => {
          allowLeaving();
          navigation.goBack();
        }}
      />
    </>
  );
}

async function renderFormAndPress(...labels: string[]) {
  renderComponent(
    <NavigationContainer
      initialState={{index: 1, routes: [{name: 'Home'}, {name: 'Form'}]}}>
      <Stack.Navigator>
        <Stack.Screen name="Home" component={HomeScreen} />
        <Stack.Screen name="Form" component={DirtyFormScreen} />
      </Stack.Navigator>
    </NavigationContainer>,
  );
  for (const name of labels) {
    await userEvent.press(await screen.findByRole('button', {name}));
  }
}

test('the form stays open when the user keeps editing', async () => {
  await renderFormAndPress('Back', 'Keep editing');

  expect(screen.getByRole('button', {name: 'Save'})).toBeOnTheScreen();
});

test('the form closes when the user discards the changes', async () => {
  await renderFormAndPress('Back', 'Discard');

  expect(await screen.findByText('Home screen')).toBeOnTheScreen();
});

test('a saved form closes without a question', async () => {
  await renderFormAndPress('Save');

  expect(await screen.findByText('Home screen')).toBeOnTheScreen();
});
