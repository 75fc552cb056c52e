import { printAsync } from 'expo-print';

import { printHtml } from '../../../src/services/device/printer';

jest.mock('expo-print');

test('prints on A4', async () => {
  await printHtml('<p>Text</p>');

  expect(printAsync).toHaveBeenCalledWith(
    expect.objectContaining({ html: '<p>Text</p>', width: 595, height: 842 }),
  );
});

test('prints at a text size that ignores the system font size', async () => {
  await printHtml('');

  expect(printAsync.mock.lastCall[0].textZoom).toBe(100);
});

test('a cancelled dialog is not an error', async () => {
  printAsync.mockRejectedValueOnce(Object.assign(new Error(), { code: 'ERR_PRINT_INCOMPLETE' }));

  await expect(printHtml('')).resolves.toBeUndefined();
});

test('any other error is passed on', async () => {
  printAsync.mockRejectedValueOnce(new Error('No print service'));

  await expect(printHtml('')).rejects.toThrow('No print service');
});
