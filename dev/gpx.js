const trackPoint = ([lat, lon, elevation = 0]) =>
  `<trkpt lat="${lat.toFixed(6)}" lon="${lon.toFixed(6)}"><ele>${elevation.toFixed(1)}</ele></trkpt>`;

/** A GPX file with one track through [lat, lon, elevation] points. */
export const toGpx = points => `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Lanterne" xmlns="http://www.topografix.com/GPX/1/1"><trk><trkseg>
${points.map(trackPoint).join('\n')}
</trkseg></trk></gpx>`;
