import * as FileSystem from 'expo-file-system/legacy';
import { printToFileAsync } from 'expo-print';

import type { Printer } from '../printer';
import { prepareFileUri } from './file-uris';

export const printer: Printer = {
  async printToFile({ html, pageSize, margins, outputPath }) {
    const { uri } = await printToFileAsync({
      html,
      // Android declares these as integers.
      width: Math.round(pageSize.width),
      height: Math.round(pageSize.height),
      margins,
      // Android otherwise applies the system font scale, which overflows the planned pages.
      textZoom: 100,
    });
    await FileSystem.moveAsync({ from: uri, to: await prepareFileUri(outputPath) });
  },
};
