import { StyleSheet, View } from 'react-native';
import { Row } from '../../../../components/Row.jsx';
import { Text } from '../../../../components/Text.jsx';
import { formatPerson, joinFacts } from '../../../../i18n/format.js';
import { t } from '../../../../i18n/index.js';
import { space } from '../../../../theme/index.js';
import { QuickCall } from './QuickCall.jsx';

/** A person on a phone's board. `facts` is its last line, and children go above the call button. */
export function BoardRow({ person, status, facts, onPress, children }) {
  const remarks = joinFacts(status.detail, person.isMinor && t('common.minor'));
  const detail = (
    <>
      <Text variant="smallStrong" color={status.textColor}>
        {status.label}
      </Text>
      {[remarks, facts].filter(Boolean).map(line => `\n${line}`)}
    </>
  );
  return (
    <Row bar={status.color} title={formatPerson(person)} detail={detail} onPress={onPress}>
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
