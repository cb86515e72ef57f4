import { Notice } from '../../../../components/Notice.jsx';
import { useDevices } from '../../../../data/runtimeHooks.js';
import { t } from '../../../../i18n/index.js';

/** A link carries the address that this device uses, which a guardian at home may not reach. */
export function LocalAddressNotice() {
  const { serverUrl } = useDevices().network;
  if (serverUrl.startsWith('https:')) return null;
  return <Notice color="accent" text={t('guardian.link.localAddress')} />;
}
