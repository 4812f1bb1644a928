import { printAsync } from 'expo-print';
import { sharing } from './sharing';

jest.mock('expo-print', () => ({ printAsync: jest.fn() }));

function rejectPrint(code) {
  printAsync.mockRejectedValue(Object.assign(new Error(code), { code }));
}

it('resolves when the user closes the iOS print dialog', async () => {
  rejectPrint('ERR_PRINT_INCOMPLETE');

  await expect(sharing.printHtml('<p>Sign</p>')).resolves.toBeUndefined();
});

it('rejects when the print job fails', async () => {
  rejectPrint('ERR_PRINTING_JOB_FAILED');

  await expect(sharing.printHtml('<p>Sign</p>')).rejects.toThrow();
});
