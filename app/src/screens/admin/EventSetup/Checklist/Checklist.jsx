import { ScrollView, StyleSheet, View } from 'react-native';
import { Heading } from '../../../../components/Heading.jsx';
import { useIsWide } from '../../../../components/useIsWide.js';
import { t } from '../../../../i18n/index.js';
import { space } from '../../../../theme/index.js';
import { LayoutWarnings } from '../LayoutWarnings.jsx';
import { ChecklistRow } from './ChecklistRow.jsx';
import { missingSteps } from './checklistRows.js';
import { EventCard } from './EventCard.jsx';
import { MainAction } from './MainAction.jsx';
import { Readiness } from './Readiness.jsx';

export function Checklist({ event, layout, rows, unsavedSteps }) {
  const isWide = useIsWide();
  const missing = missingSteps(rows);
  const action = <MainAction event={event} nextStep={missing[0]} />;
  const list = (
    <>
      <Readiness event={event} missingCount={missing.length} />
      <LayoutWarnings layout={layout} />
      <View style={styles.rows}>
        {rows.map(row => (
          <ChecklistRow key={row.step} {...row} isUnsaved={unsavedSteps.includes(row.step)} />
        ))}
      </View>
    </>
  );

  if (isWide) {
    return (
      <View style={styles.widePage}>
        <ScrollView style={styles.half} contentContainerStyle={styles.list}>
          {list}
        </ScrollView>
        <EventCard event={event} layout={layout} style={styles.half}>
          {action}
        </EventCard>
      </View>
    );
  }
  return (
    <ScrollView contentContainerStyle={[styles.list, styles.page]}>
      <Heading label={t('common.sections.Setup')} title={event.name} variant="title" />
      <EventCard event={event} layout={layout}>
        {action}
      </EventCard>
      {list}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { padding: space.xl },
  widePage: {
    flex: 1,
    flexDirection: 'row',
    gap: space.section,
    paddingHorizontal: space.section,
    paddingBottom: space.xxl,
  },
  half: { flex: 1 },
  list: { gap: space.lg },
  rows: { gap: space.sm },
});
