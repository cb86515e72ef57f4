import FileUp from 'lucide-react-native/icons/file-up';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../../components/Button.jsx';
import { Figure } from '../../../../components/Figure.jsx';
import { Heading } from '../../../../components/Heading.jsx';
import { ElevationProfile } from '../../../../components/map/ElevationProfile.jsx';
import { Notice } from '../../../../components/Notice.jsx';
import { Text } from '../../../../components/Text.jsx';
import { useIsWide } from '../../../../components/useIsWide.js';
import { formatKm } from '../../../../i18n/format.js';
import { t } from '../../../../i18n/index.js';
import { space } from '../../../../theme/index.js';
import { CoursePoster } from '../../shared/CoursePoster.jsx';
import { MapPage } from '../frame/MapPage.jsx';
import { NextButton } from '../frame/NextButton.jsx';
import { StepPage } from '../frame/StepPage.jsx';
import { LayoutWarnings } from '../LayoutWarnings.jsx';
import { Offers } from './Offers.jsx';
import { Pieces } from './Pieces.jsx';
import { useCourseChange } from './useCourseChange.js';

export function CourseStep({ event, layout }) {
  const isWide = useIsWide();
  const { course } = layout;
  const { importFile, choosePiece, isBusy, problem, question } = useCourseChange(event);
  const importing = { icon: FileUp, isBusy, onPress: importFile };

  if (!course) {
    return (
      <StepPage title={t('setup.steps.course')}>
        <CoursePoster style={isWide && styles.widePoster}>
          <Heading title={t('setup.course.emptyTitle')} variant={isWide ? 'display' : 'title'} />
          {problem ? (
            <Notice text={problem} />
          ) : (
            <Text color="muted">{t('setup.course.emptyText')}</Text>
          )}
          <Button isLarge kind="action" label={t('setup.course.import')} {...importing} />
        </CoursePoster>
        {question}
      </StepPage>
    );
  }

  const hasPieces = course.pieces.length > 0;
  return (
    <MapPage
      map={{ layout, onPiecePress: hasPieces ? choosePiece : undefined }}
      underMap={isWide && <ElevationProfile course={course} style={styles.wideProfile} />}
      footer={
        (isWide || problem) && (
          <>
            <Notice title={t('setup.course.unchanged')} text={problem} />
            {isWide && <NextButton step="places" />}
          </>
        )
      }
    >
      <View style={styles.figures}>
        <Figure label={t('setup.course.length')} value={formatKm(course.lengthM)} />
        <Button label={t('setup.course.replace')} {...importing} />
      </View>
      <Text variant="small" color="muted">
        {t('setup.course.direction', {
          count: event.laps,
          total: formatKm(course.lengthM * event.laps),
        })}
      </Text>
      <LayoutWarnings layout={layout} />
      {hasPieces && <Pieces pieces={course.pieces} onChoose={choosePiece} />}
      <Offers event={event} layout={layout} />
      {!isWide && <ElevationProfile course={course} />}
      {question}
    </MapPage>
  );
}

const styles = StyleSheet.create({
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
  },
  widePoster: { flexGrow: 1 },
  wideProfile: { margin: space.lg },
});
