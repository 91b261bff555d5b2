import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { DeviceContext } from '../../context/device';
import { fakeDevice } from '../fakes/fakeDevice';
import { recipeOf, reportOf, sourceOf } from '../records';

/** Lets pending writes, animations and pauses end. */
export async function settle(milliseconds = 1000) {
  // What the first pass renders may start timers of its own.
  for (const step of [0, milliseconds]) await act(() => jest.advanceTimersByTimeAsync(step));
}

/** A device whose Library holds the source "March", the recipe "Monthly" and the report "Spending". */
export async function stockedDevice(table) {
  const device = fakeDevice();
  await device.store.add('source', sourceOf(table));
  await device.store.add('recipe', recipeOf());
  await device.store.add('report', reportOf());
  return device;
}

export async function launch(device, initialUrl = '/') {
  renderRouter('./app', {
    initialUrl,
    wrapper: ({ children }) => <DeviceContext value={device}>{children}</DeviceContext>,
  });
  await settle();
}

export const control = (name, role = 'button') => screen.getAllByRole(role, { name }).at(-1);

export async function tap(name, role) {
  fireEvent.press(control(name, role));
  await settle();
}

export function type(label, text) {
  fireEvent.changeText(screen.getAllByLabelText(label).at(-1), text);
}
