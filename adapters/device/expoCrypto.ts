import { bytesToHex } from '@noble/hashes/utils.js';
import { CryptoDigestAlgorithm, digest, randomUUID } from 'expo-crypto';

import type { CryptoService } from '@/lib/device/cryptoService';

export const expoCrypto: CryptoService = {
  createUuid: randomUUID,
  async computeSha256(bytes) {
    const hash = await digest(CryptoDigestAlgorithm.SHA256, bytes as Uint8Array<ArrayBuffer>);
    return bytesToHex(new Uint8Array(hash));
  },
};
