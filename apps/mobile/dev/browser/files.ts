import { getDocumentAsync } from 'expo-document-picker';
import type { Files } from '../../src/services/files';

async function download({ name, text }: { name: string; text: string }): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text]));
  link.download = name;
  link.click();
}

/** A download stands in for the share sheet. */
export const browserFiles: Files = {
  shareText: (text) => download({ name: 'Meanwhile.txt', text }),
  shareJsonFile: download,
  async pickFile() {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
    return file && { sizeBytes: file.size, readText: () => file.text() };
  },
};
