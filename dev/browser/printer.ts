import type { LocalFiles } from '@/lib/device/local-files';
import type { Printer } from '@/lib/device/printer';

/** Has the development server's Chromium print the HTML. */
export function createPrinter(printServerUrl: string, files: LocalFiles): Printer {
  return {
    async printToFile({ html, pageSize, outputPath }) {
      const url = `${printServerUrl}/dev/print?width=${pageSize.width}&height=${pageSize.height}`;
      const response = await fetch(url, {
        method: 'POST',
        headers: { 'Content-Type': 'text/html' },
        // A string body of several megabytes blocks the page while the request is created.
        body: new Blob([new TextEncoder().encode(html)]),
      });
      if (!response.ok) throw new Error(`Printing failed: ${await response.text()}`);
      await files.writeBytes(outputPath, new Uint8Array(await response.arrayBuffer()));
    },
  };
}
