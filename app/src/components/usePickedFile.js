import { ApiError, routes } from '@lanterne/shared/api';
import { useDevices } from '../data/runtimeHooks.js';
import { t } from '../i18n/index.js';

const MEGABYTE = 1024 * 1024;

/**
 * Gives a function that asks for a file to send to the named route. It resolves to
 * `{ name, bytes }`, or to null when cancelled. A file over the route's limit is refused unread,
 * with an ApiError as from the server.
 */
export function usePickedFile(routeName) {
  const { files } = useDevices();
  const maxBytes = routes[routeName].file;

  return async function pickFile() {
    const file = await files.pick();
    if (!file) return null;
    if (file.size > maxBytes) {
      const words = { name: file.name, limit: maxBytes / MEGABYTE };
      throw new ApiError(413, 'TOO_LARGE', t('common.errors.fileTooLarge', words));
    }
    return { name: file.name, bytes: await file.read() };
  };
}
