import { FormField } from '../../../../components/form/FormField.jsx';
import { Segmented } from '../../../../components/form/Segmented.jsx';
import { Text } from '../../../../components/Text.jsx';
import { useIsWide } from '../../../../components/useIsWide.js';
import { t } from '../../../../i18n/index.js';
import { Group } from '../Group.jsx';
import { CornersField } from './CornersField.jsx';
import { effectOf, PLACE_TYPES, typeOf } from './placeKinds.js';
import { PositionField } from './PositionField.jsx';

const TYPE_OPTIONS = Object.keys(PLACE_TYPES).map(type => ({
  value: type,
  label: t(`setup.places.types.${type}.one`),
}));
const RADIUS_FIELDS = { finish: 'radiusM', circle: 'zoneRadiusM' };

export function PlaceFields({ editor: { form, place, changeKind }, ruler }) {
  const isWide = useIsWide();
  const type = typeOf(place.kind);
  const { kinds } = PLACE_TYPES[type];
  const radiusField = RADIUS_FIELDS[place.kind];
  const typed = { form, onSubmitEditing: form.submit };

  return (
    <>
      <Group label={place.id ? t(`setup.places.types.${type}.one`) : t('setup.places.addTitle')}>
        {!place.id && (
          <Segmented
            label={t('setup.places.type')}
            options={TYPE_OPTIONS}
            value={type}
            onChange={next => changeKind(PLACE_TYPES[next].usualKind)}
          />
        )}
        {kinds.length > 1 && (
          <Segmented
            label={t('setup.places.kind')}
            options={kinds.map(kind => ({ value: kind, label: t(`setup.places.kinds.${kind}`) }))}
            value={place.kind}
            onChange={changeKind}
          />
        )}
        <Text variant="small" color="muted">
          {effectOf(place.kind)}
        </Text>
      </Group>
      {/* A phone's keyboard would cover the map before the place is on it. */}
      <FormField
        {...typed}
        name="name"
        label={t('setup.places.name')}
        autoFocus={isWide}
        selectTextOnFocus
      />
      {place.kind === 'polygon' ? (
        <FormField key="corners" form={form} name="corners" as={CornersField} />
      ) : (
        <FormField key="position" {...typed} name="position" as={PositionField} ruler={ruler} />
      )}
      {radiusField && (
        <FormField
          key={radiusField}
          {...typed}
          name={radiusField}
          label={t('setup.places.radius')}
          inputMode="numeric"
        />
      )}
      {type === 'zone' && (
        <FormField
          form={form}
          name="note"
          label={t('setup.places.note')}
          hint={t('setup.places.noteHint')}
          multiline
        />
      )}
    </>
  );
}
