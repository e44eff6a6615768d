import {act, fireEvent, screen} from '@testing-library/react-native';

/** Presses each element in turn, and lets pending promises settle after each press. */
export async function pressElements(...testIds: string[]) {
  for (const testId of testIds) {
    await act(async () => fireEvent.press(screen.getByTestId(testId)));
  }
}
