import { getDocumentAsync } from 'expo-document-picker';
import type { Files } from '../../src/ports/files';

async function readBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

function encodeAsDataUrl(blob: Blob): Promise<string> {
  return new Promise((resolve) => {
    const reader = new FileReader();
    reader.addEventListener('load', () => {
      resolve(typeof reader.result === 'string' ? reader.result : '');
    });
    reader.readAsDataURL(blob);
  });
}

/** Durable copies are data URLs in localStorage; downloads are object URLs. */
export const browserFiles: Files = {
  async saveDurableCopy(sourceUri, fileName) {
    localStorage.setItem(fileName, await encodeAsDataUrl(await readBlob(sourceUri)));
  },
  getDurableUri: (fileName) => localStorage.getItem(fileName) ?? '',
  hasDurableCopy: (fileName) => localStorage.getItem(fileName) !== null,
  deleteDurableCopy(fileName) {
    localStorage.removeItem(fileName);
  },

  async downloadFile({ url, headers, signal, onProgress }) {
    const response = await fetch(url, { headers, signal });
    if (!response.ok) {
      return { isSuccess: false, status: response.status };
    }
    const blob = await response.blob();
    onProgress({ transferredBytes: blob.size, totalBytes: blob.size });
    return { isSuccess: true, uri: URL.createObjectURL(blob) };
  },
  deleteDownloads: () => Promise.resolve(),

  async uploadFile({ url, headers, file, fields, signal, onProgress }) {
    const blob = await readBlob(file.uri);
    const body = new FormData();
    for (const [name, value] of Object.entries(fields)) {
      body.append(name, value);
    }
    body.append('file', blob, file.name);
    const response = await fetch(url, { method: 'POST', headers, body, signal });
    onProgress({ transferredBytes: blob.size, totalBytes: blob.size });
    return { status: response.status, body: await response.text() };
  },

  previewFile({ uri }) {
    window.open(uri);
    return Promise.resolve();
  },

  async pickDocument(mimeTypes) {
    const file = (await getDocumentAsync({ type: mimeTypes })).assets?.[0]?.file;
    return file ? { uri: URL.createObjectURL(file), name: file.name, mimeType: file.type, sizeBytes: file.size } : null;
  },
};
