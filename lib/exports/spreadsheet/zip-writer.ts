import { strToU8, Zip, ZipDeflate } from 'fflate';

/** The compressor has a fixed cost per call, so text is collected into chunks of this length. */
const CHUNK_LENGTH = 32_000;

function concatenateBytes(chunks: Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(chunks.reduce((byteCount, chunk) => byteCount + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/** Writes an archive, of which only the compressed bytes stay in memory. */
export function createZipWriter() {
  const chunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  });

  function addFile(path: string, bytes: Uint8Array, { isCompressible = true } = {}): void {
    const entry = new ZipDeflate(path, isCompressible ? {} : { level: 0 });
    zip.add(entry);
    entry.push(bytes, true);
  }

  /** Yields after each of `parts`. */
  function* addTextFile(path: string, parts: Iterable<string>): Generator<void, void> {
    const entry = new ZipDeflate(path, { level: 1 });
    zip.add(entry);
    let chunk = '';
    for (const part of parts) {
      if (chunk.length >= CHUNK_LENGTH) {
        entry.push(strToU8(chunk));
        chunk = '';
      }
      chunk += part;
      yield;
    }
    entry.push(strToU8(chunk), true);
  }

  function finishArchive(): Uint8Array {
    zip.end();
    return concatenateBytes(chunks);
  }

  return { addFile, addTextFile, finishArchive };
}
