import {generatePDF} from 'react-native-html-to-pdf';
import FileShare from 'react-native-share';

const LETTER_SIZE_POINTS = {width: 612, height: 792};
/** iOS ignores the margins of `@page`. */
const MARGIN_POINTS = 36;
const MAX_FILE_NAME_LENGTH = 60;

/** Renders a PDF and opens the share sheet, which offers Print as well as saving and sending. */
export async function printHtml(html: string, title: string): Promise<void> {
  const {filePath} = await generatePDF({
    html,
    fileName: `Homestand ${title}`
      .replace(/\W+/g, '-')
      .slice(0, MAX_FILE_NAME_LENGTH),
    ...LETTER_SIZE_POINTS,
    padding: MARGIN_POINTS,
    bgColor: '#ffffff',
    shouldPrintBackgrounds: true,
  });

  await FileShare.open({
    title,
    url: `file://${filePath}`,
    type: 'application/pdf',
    failOnCancel: false,
  });
}
