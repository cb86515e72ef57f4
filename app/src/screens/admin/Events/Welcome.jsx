import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Plus from 'lucide-react-native/icons/plus';
import Route from 'lucide-react-native/icons/route';
import Users from 'lucide-react-native/icons/users';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button.jsx';
import { Heading } from '../../../components/Heading.jsx';
import { Row } from '../../../components/Row.jsx';
import { Text } from '../../../components/Text.jsx';
import { useIsWide } from '../../../components/useIsWide.js';
import { t } from '../../../i18n/index.js';
import { space } from '../../../theme/index.js';
import { CoursePoster } from '../shared/CoursePoster.jsx';

const NEEDS = { course: Route, roster: Users, invite: MessageSquareText };

export function Welcome({ onCreate }) {
  const isWide = useIsWide();
  return (
    <View style={styles.welcome}>
      <CoursePoster>
        <Heading label={t('events.welcome.label')} title={t('events.welcome.title')} />
        <Text color="muted">{t('events.welcome.text')}</Text>
        <Button isLarge kind="action" icon={Plus} label={t('events.new')} onPress={onCreate} />
      </CoursePoster>
      <View style={[styles.needs, isWide && styles.sideBySide]}>
        {Object.entries(NEEDS).map(([need, icon]) => (
          <Row
            key={need}
            icon={icon}
            title={t(`events.welcome.${need}.title`)}
            detail={t(`events.welcome.${need}.text`)}
            style={isWide && styles.need}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  welcome: { flexGrow: 1, justifyContent: 'center', gap: space.md },
  needs: { gap: space.md },
  sideBySide: { flexDirection: 'row' },
  need: { flex: 1 },
});
