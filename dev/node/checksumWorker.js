// Hashes a file on its own thread, as the device-storage module does on a phone.
const { createHash } = require('node:crypto');
const fs = require('node:fs');
const { parentPort } = require('node:worker_threads');
const zlib = require('node:zlib');

const buffer = Buffer.allocUnsafe(1024 * 1024);

function computeChecksums(filePath) {
  const descriptor = fs.openSync(filePath);
  try {
    const hash = createHash('sha256');
    let crc32 = 0;
    for (;;) {
      const chunk = buffer.subarray(0, fs.readSync(descriptor, buffer));
      if (chunk.length === 0) return { sha256: hash.digest('hex'), crc32 };
      hash.update(chunk);
      crc32 = zlib.crc32(chunk, crc32);
    }
  } finally {
    fs.closeSync(descriptor);
  }
}

parentPort.on('message', ({ filePath, replyPort }) => {
  try {
    replyPort.postMessage({ checksums: computeChecksums(filePath) });
  } catch (error) {
    replyPort.postMessage({ error });
  }
});
