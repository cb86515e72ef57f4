import notifee, {
  AndroidCategory,
  AndroidImportance,
  AndroidStyle,
  AndroidVisibility,
} from '@notifee/react-native';
import { t } from '../../i18n/index.js';
import { colors } from '../../theme/index.js';
import { isAndroid } from './platform.js';

const OK_ACTION = 'ok';

// Android fixes a channel's settings when it is made, so a new pattern needs a new channel id.
const VIBRATIONS_MS = { info: [100, 300], urgent: [100, 800, 200, 800, 200, 800] };

const createChannel = level =>
  notifee.createChannel({
    id: level,
    name: t(`device.channels.${level}`),
    importance: AndroidImportance.HIGH,
    visibility: AndroidVisibility.PUBLIC,
    sound: 'default',
    vibrationPattern: VIBRATIONS_MS[level],
  });

const createOkCategory = () =>
  notifee.setNotificationCategories([
    {
      id: OK_ACTION,
      actions: [
        { id: OK_ACTION, title: t('device.ok'), foreground: false, authenticationRequired: false },
      ],
    },
  ]);

// On Android, Notifee reads a notification's words as HTML, and a name or a note may hold "<".
const asText = words =>
  isAndroid() ? words.replaceAll('&', '&amp;').replaceAll('<', '&lt;') : words;

/** Turns a notice into Notifee's notification, and registers the channel and button that it names. */
export async function prepareNotification({ id, title, body = '', level, action, data = {} }) {
  const isUrgent = level === 'urgent';
  const hasOk = action === OK_ACTION;
  await Promise.all([createChannel(level), hasOk && createOkCategory()]);

  return {
    id,
    title: asText(title),
    body: asText(body),
    data,
    android: {
      channelId: level,
      smallIcon: 'ic_notification',
      color: isUrgent ? colors.help : colors.action,
      visibility: AndroidVisibility.PUBLIC,
      pressAction: { id: 'default' },
      ...(body && { style: { type: AndroidStyle.BIGTEXT, text: asText(body) } }),
      // Do Not Disturb lets alarms through unless the owner has said otherwise.
      ...(isUrgent && { category: AndroidCategory.ALARM, lightUpScreen: true }),
      ...(hasOk && { actions: [{ title: t('device.ok'), pressAction: { id: OK_ACTION } }] }),
    },
    ios: {
      sound: 'default',
      // A Fitness or Driving Focus would hold back anything less, and every notice is about now.
      interruptionLevel: 'timeSensitive',
      ...(hasOk && { categoryId: OK_ACTION }),
    },
  };
}
