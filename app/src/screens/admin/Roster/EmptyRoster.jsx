import { MAX_PARTICIPANTS } from '@lanterne/shared/constants';
import Users from 'lucide-react-native/icons/users';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../../components/Chip.jsx';
import { EmptyState } from '../../../components/EmptyState.jsx';
import { Heading } from '../../../components/Heading.jsx';
import { ListPage } from '../../../components/table/ListPage.jsx';
import { Text } from '../../../components/Text.jsx';
import { formatCount } from '../../../i18n/format.js';
import { t } from '../../../i18n/index.js';
import { colors, corners, sizes, space } from '../../../theme/index.js';
import { TemplateButton } from './importing/TemplateButton.jsx';

const COLUMNS = ['bib', 'name', 'group', 'phone', 'minor'];

/** Children are the buttons that bring people in. */
export function EmptyRoster({ event, children }) {
  const welcome = (
    <View style={styles.welcome}>
      <View>
        <EmptyState
          icon={Users}
          title={t('roster.empty.title')}
          text={t('roster.empty.text', { most: formatCount(MAX_PARTICIPANTS) })}
        >
          {children}
        </EmptyState>
      </View>
      <View style={styles.guide}>
        <View style={styles.columns}>
          {COLUMNS.map(column => (
            <Chip key={column} label={t(`roster.fields.${column}`)} />
          ))}
        </View>
        <Text variant="small" color="muted" style={styles.words}>
          {t('roster.empty.columns')}
        </Text>
        <TemplateButton />
      </View>
    </View>
  );

  return (
    <ListPage rows={[]} empty={welcome}>
      <Heading label={event.name} title={t('common.sections.Roster')} />
    </ListPage>
  );
}

const styles = StyleSheet.create({
  welcome: { flexGrow: 1, justifyContent: 'center', paddingBottom: space.xxl },
  guide: {
    maxWidth: sizes.formWidth,
    alignSelf: 'center',
    gap: space.sm,
    padding: space.xl,
    paddingBottom: space.sm,
    borderRadius: corners.sheet,
    backgroundColor: colors.row,
  },
  columns: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: space.xs },
  words: { textAlign: 'center' },
});
