import { Alert } from 'react-native';

import { nativeDialogService } from './native-dialog-service';

function showDialog() {
  const alertSpy = jest.spyOn(Alert, 'alert').mockImplementation();
  const result = nativeDialogService.requestConfirmation({
    title: 'Delete?',
    message: 'Note',
    confirmLabel: 'Delete',
    cancelLabel: 'Cancel',
  });
  const [, , buttons, options] = alertSpy.mock.lastCall;
  return { result, buttons, options };
}

test.each([
  ['Delete', true],
  ['Cancel', false],
])('the %s button resolves to %s', async (label, expectedResult) => {
  const { result, buttons } = showDialog();

  buttons.find((button) => button.text === label).onPress();

  await expect(result).resolves.toBe(expectedResult);
});

test('dismissing the alert resolves to false', async () => {
  const { result, options } = showDialog();

  options.onDismiss();

  await expect(result).resolves.toBe(false);
});
