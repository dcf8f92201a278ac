import { fireEvent, screen, userEvent } from '@testing-library/react-native';

type Name = string | RegExp;

/**
 * Timers are fake, so this is a number of tries rather than a wait. The stand-ins must therefore do
 * their I/O synchronously, or a busy machine would need more tries.
 */
const WAIT_OPTIONS = { timeout: 10_000, interval: 100 };

export const find = (role: string, name: Name) => screen.findByRole(role, { name }, WAIT_OPTIONS);

export const findText = (text: Name) => screen.findByText(text, {}, WAIT_OPTIONS);

export const findValue = (value: Name) => screen.findByDisplayValue(value, {}, WAIT_OPTIONS);

export const press = async (name: Name, role = 'button') => userEvent.press(await find(role, name));

/** For a test with no timers to wait on. */
export const tap = (control: typeof screen.root) => fireEvent.press(control, { nativeEvent: {} });

export async function fill(values: Record<string, string>) {
  for (const [name, value] of Object.entries(values)) {
    await userEvent.paste(await screen.findByLabelText(name, {}, WAIT_OPTIONS), value);
  }
}

/** Nothing is laid out here, so views that wait for their size are told a phone's. */
export function layOut() {
  const nativeEvent = { layout: { x: 0, y: 0, width: 390, height: 600 } };
  const views = screen.root.findAll((view) => view.type === 'View' && view.props.onLayout);
  for (const view of views) fireEvent(view, 'layout', { nativeEvent });
}
