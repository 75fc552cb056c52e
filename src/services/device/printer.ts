import { printAsync } from 'expo-print';
import * as v from 'valibot';

const A4_POINTS = { width: 595, height: 842 };
// iOS ignores the document's @page margins, and Android ignores these.
const MARGINS = { top: 36, right: 36, bottom: 36, left: 36 };

const cancellationSchema = v.object({ code: v.literal('ERR_PRINT_INCOMPLETE') });

export async function printHtml(html: string): Promise<void> {
  try {
    await printAsync({ html, ...A4_POINTS, margins: MARGINS });
  } catch (error) {
    // iOS rejects when the dialog is cancelled.
    if (!v.is(cancellationSchema, error)) {
      throw error;
    }
  }
}
