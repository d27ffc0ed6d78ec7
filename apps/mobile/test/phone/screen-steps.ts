import { fireEvent, screen, userEvent } from '@testing-library/react-native';
// The app loads these on demand. Transforming them on a cold cache would use up a step's patience.
import '../../src/client/account';
import '../../src/components/bottom-sheet';
import '../../src/screens/auth/form-screens';
import '../../src/screens/registry';

export const PATIENCE = { timeout: 30_000 };

export const see = async (words) => (await screen.findAllByText(words, {}, PATIENCE))[0];

export const find = async (name, role = 'button') =>
  (await screen.findAllByRole(role, { name, disabled: false }, PATIENCE)).at(-1);

export const press = async (name, role) => userEvent.press(await exports.find(name, role));

export const pressInTurn = async (...names) => {
  for (const name of names) await exports.press(name);
};

export const longPress = async (words) =>
  userEvent.longPress(await exports.see(words), { duration: 700 });

export const fillIn = async (values) => {
  for (const [label, value] of Object.entries(values))
    fireEvent.changeText(await screen.findByLabelText(label, {}, PATIENCE), value);
};
