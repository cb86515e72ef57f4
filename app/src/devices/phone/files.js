import { errorCodes, keepLocalCopy, pick, types } from '@react-native-documents/picker';
import Share from 'react-native-share';

// A picked file may lie with a cloud provider, so it is copied to the phone before it is read.
async function readBytes({ uri, name }) {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: name }],
    destination: 'cachesDirectory',
  });
  if (copy.status !== 'success') throw new Error(copy.copyError);
  const response = await fetch(copy.localUri);
  return response.arrayBuffer();
}

const toBase64 = text =>
  btoa(Array.from(new TextEncoder().encode(text), byte => String.fromCharCode(byte)).join(''));

async function offerFile({ name, mimeType, text }) {
  await Share.open({
    urls: [`data:${mimeType};base64,${toBase64(text)}`],
    // The name becomes a path, and an event may be called "10/20 km".
    filenames: [name.replaceAll('/', '-')],
    useInternalStorage: true,
    failOnCancel: false,
  });
}

/** A phone saves and prints through its share sheet. */
export const files = {
  async pick() {
    try {
      // Neither platform has a file type for GPX.
      const [file] = await pick({ type: [types.allFiles] });
      return { name: file.name, size: file.size, read: () => readBytes(file) };
    } catch (error) {
      if (error.code === errorCodes.OPERATION_CANCELED) return null;
      throw error;
    }
  },
  save: offerFile,
  print: ({ name, html }) => offerFile({ name: `${name}.html`, mimeType: 'text/html', text: html }),
};
