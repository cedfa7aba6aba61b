import { act, fireEvent, screen } from 'expo-router/testing-library';

/** Presses the topmost control named `name`, and waits for the promises that it starts. */
export async function press(name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getAllByRole(role, { name }).at(-1));
  await act(() => jest.advanceTimersByTimeAsync(0));
}
