import {Platform, Share} from 'react-native';
import {generatePDF} from 'react-native-html-to-pdf';
import FileShare from 'react-native-share';

import {printHtml} from '../../src/platform/native/printHtml';
import {shareLink} from '../../src/platform/native/shareLink';

jest.mock('react-native-html-to-pdf', () => ({
  generatePDF: jest.fn(async () => ({filePath: '/cache/slips.pdf'})),
}));
jest.mock('react-native-share', () => ({open: jest.fn()}));

describe('printHtml', () => {
  test('renders the document on Letter paper', async () => {
    await printHtml('<p>Field 1</p>', 'Field slips');

    expect(generatePDF.mock.lastCall[0]).toMatchObject({
      html: '<p>Field 1</p>',
      width: 612,
      height: 792,
    });
  });

  test('offers the PDF in the share sheet', async () => {
    await printHtml('<p>Field 1</p>', 'Field slips');

    expect(FileShare.open.mock.lastCall[0]).toMatchObject({
      url: 'file:///cache/slips.pdf',
      type: 'application/pdf',
    });
  });

  test('removes path characters from the file name', async () => {
    await printHtml('', '10U/12U ../ Brackets');

    expect(generatePDF.mock.lastCall[0].fileName).toBe(
      'Homestand-10U-12U-Brackets',
    );
  });
});

describe('shareLink', () => {
  const link = {title: 'Hawks', url: 'https://homestand.example/e/K7M4QX'};

  test('puts the URL where the platform reads it', async () => {
    jest.spyOn(Share, 'share').mockResolvedValue({action: Share.sharedAction});

    await shareLink(link);

    expect(Share.share).toHaveBeenLastCalledWith(
      Platform.select({
        ios: {message: 'Hawks', url: link.url},
        android: {title: 'Hawks', message: `Hawks\n${link.url}`},
      }),
    );
  });

  test('reports a dismissed share sheet', async () => {
    jest
      .spyOn(Share, 'share')
      .mockResolvedValue({action: Share.dismissedAction});

    expect(await shareLink(link)).toBe('dismissed');
  });
});
