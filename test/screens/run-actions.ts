import { fireEvent, screen } from '@testing-library/react-native';
import { pressButton } from './user-actions';

const STEP_CONTROL_PATTERN = /^(Pass: |Severity 2, likelihood 2)/;

/**
 * Answers every open step of the run on screen and completes it. The items that match
 * `failedItemPattern` fail, and the others pass.
 */
export async function completeRun(failedItemPattern?: RegExp) {
  await screen.findByLabelText('Items answered');
  let control;
  while ((control = screen.queryByLabelText(STEP_CONTROL_PATTERN))) {
    const isFailed = failedItemPattern?.test(control.props.accessibilityLabel);
    fireEvent.press(isFailed ? screen.getByLabelText(/^Fail: /) : control);
  }
  await pressButton('Complete');
  await screen.findByLabelText('Result');
}
