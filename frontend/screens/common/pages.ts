import { openBrowserAsync } from 'expo-web-browser';
import { API_URL } from '@/device/config';
import { isOnline } from '@/device/network';
import { showToast } from '@/queries/toast';

/** Opens a page that the backend publishes. */
export async function openPage(page: 'privacy' | 'terms'): Promise<void> {
  const opened =
    (await isOnline()) &&
    (await openBrowserAsync(`${API_URL}/${page}`).then(
      () => true,
      () => false,
    ));
  if (!opened) showToast("That page couldn't be opened. It needs a connection.", 'error');
}
