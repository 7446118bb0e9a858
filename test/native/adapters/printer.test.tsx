import { render } from '@testing-library/react-native';
import { printToFileAsync } from 'expo-print';
import { WebView } from 'react-native-webview';

import { DocumentPreview } from '@/lib/device/native/document-preview';
import { printer } from '@/lib/device/native/printer';

import { resetFileSystem, storedFiles } from '../../support/native/fake-file-system';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));

const html = '<!doctype html><html><head></head><body>Loft</body></html>';
const margins = { top: 36, right: 36, bottom: 36, left: 36 };
const request = {
  html,
  margins,
  pageSize: { width: 595.28, height: 841.89 },
  outputPath: 'cache/exports/Loft - Invoice.pdf',
};

function renderPreview() {
  render(<DocumentPreview html={html} contentWidth={794} accessibilityLabel="Preview" />);
  return WebView.mock.lastCall[0];
}

beforeEach(() => {
  resetFileSystem();
  storedFiles.set('file:///app/Caches/Print/random.pdf', '%PDF');
  printToFileAsync.mockResolvedValue({ uri: 'file:///app/Caches/Print/random.pdf' });
});

test('the printer passes whole points, margins and a fixed text zoom', async () => {
  await printer.printToFile(request);

  expect(printToFileAsync).toHaveBeenCalledWith({
    html,
    margins,
    width: 595,
    height: 842,
    textZoom: 100,
  });
});

test('the printed file is renamed to the output path', async () => {
  await printer.printToFile(request);

  expect([...storedFiles.keys()]).toEqual(['file:///app/Caches/exports/Loft%20-%20Invoice.pdf']);
});

test('the preview scales the content width to the view', () => {
  expect(renderPreview().source.html).toContain(
    '<meta name="viewport" content="width=794"></head>',
  );
});

test('the preview loads its own HTML and refuses navigation', () => {
  const { onShouldStartLoadWithRequest } = renderPreview();

  expect(onShouldStartLoadWithRequest({ url: 'about:blank' })).toBe(true);
  expect(onShouldStartLoadWithRequest({ url: 'https://shop.example/lamp' })).toBe(false);
});
