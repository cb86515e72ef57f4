import { useMemo } from 'react';
import { metresPerPixel } from './camera.js';
import { courseMarks } from './layers/courseMarks.js';
import { draftHandles } from './layers/draft.js';
import { fieldLayers } from './layers/field.js';
import { arrangeLabels } from './layers/labels.js';
import { peopleMarkers } from './layers/people.js';
import { placeMarkers } from './layers/places.js';
import { layoutShapes, passingShapes } from './layers/shapes.js';

const NARROW_MAP = 520;
const SHORT_DRAWING = 1000;

/** A straight course is a short drawing on any map, but only a narrow one is crowded by it. */
const isSeenFromAfar = (course, view) =>
  Boolean(course) &&
  view.width < NARROW_MAP &&
  course.lengthM / metresPerPixel(view) < SHORT_DRAWING;

/** Turns what `CourseMap` is given into the `shapes`, `dots` and `markers` for one view. */
export function useLayers(content, view, { showsPieces, dotLimit, controls }) {
  const { layout, dots, draft, selectedId, showsAidRadius } = content;
  const course = layout?.course;

  const fixedShapes = useMemo(
    () => layoutShapes(layout, { selectedId, showsAidRadius, showsPieces }),
    [layout, selectedId, showsAidRadius, showsPieces],
  );
  const alongCourse = useMemo(() => view && courseMarks(course, view), [course, view]);
  const field = useMemo(
    () => view && fieldLayers(dots, view, { selectedId, dotLimit }),
    [dots, view, selectedId, dotLimit],
  );
  if (!view) return { shapes: [], dots: [], markers: [] };

  const isDistant = isSeenFromAfar(course, view);
  const markers = [
    ...placeMarkers(layout, view, selectedId),
    ...field.markers,
    ...peopleMarkers(content),
    ...draftHandles(draft),
  ].map(marker => {
    const isSelected = Boolean(marker.target) && marker.target.id === selectedId;
    return { ...marker, look: { ...marker.look, isDistant, ...(isSelected && { isSelected }) } };
  });

  return {
    shapes: [...fixedShapes, ...passingShapes(content)],
    dots: field.dots,
    markers: arrangeLabels(markers, { ...alongCourse, controls }, view),
  };
}
