import { StyleSheet, View } from 'react-native';
import { Row } from '../../../components/Row.jsx';
import { formatPerson, joinFacts } from '../../../i18n/format.js';
import { t } from '../../../i18n/index.js';
import { space } from '../../../theme/index.js';
import { QuickCall } from './QuickCall.jsx';

/** A person on a phone's board. `facts` is its last line, and children go above the call button. */
export function BoardRow({ person, status, facts, onPress, children }) {
  const standing = joinFacts(status.label, status.detail, person.isMinor && t('common.minor'));
  return (
    <Row
      bar={status.color}
      title={formatPerson(person)}
      detail={[standing, facts].filter(Boolean).join('\n')}
      onPress={onPress}
    >
      <View style={styles.buttons}>
        {children}
        <QuickCall person={person} />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  buttons: { paddingVertical: space.sm },
});
