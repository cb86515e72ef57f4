import { queryRow } from '../db/query.js';

/** The course as maps draw it. */
export const findCourse = (db, eventId) =>
  queryRow(
    db,
    `SELECT length_m, drawing AS points, waypoints,
       (SELECT coalesce(json_agg(json_build_object(
          'index', index, 'name', name, 'lengthM', length_m, 'isChosen', index = piece_index,
          'points', outline) ORDER BY index), '[]')
        FROM course_pieces WHERE event_id = $1) AS pieces
     FROM course_lines WHERE event_id = $1`,
    [eventId],
  );

/** The first piece becomes the course. Every list of points comes as JSON text. */
export async function replaceCourse(db, eventId, { pieces, waypoints }) {
  const [chosen] = pieces;
  await db.query('DELETE FROM course_lines WHERE event_id = $1', [eventId]);
  await db.query(
    `INSERT INTO course_lines (event_id, points, length_m, drawing, waypoints)
     VALUES ($1, $2, $3, $4, $5)`,
    [eventId, chosen.points, chosen.lengthM, chosen.drawing, waypoints],
  );
  if (pieces.length === 1) return;
  for (const [index, { name, points, lengthM, drawing, outline }] of pieces.entries()) {
    await db.query(
      `INSERT INTO course_pieces (event_id, index, name, points, length_m, drawing, outline)
       VALUES ($1, $2, $3, $4, $5, $6, $7)`,
      [eventId, index, name, points, lengthM, drawing, outline],
    );
  }
}

/** Null when the course has no such piece. */
export const copyPieceToCourse = (db, eventId, index) =>
  queryRow(
    db,
    `UPDATE course_lines
     SET piece_index = index, points = piece.points, length_m = piece.length_m,
       drawing = piece.drawing
     FROM course_pieces AS piece
     WHERE course_lines.event_id = $1 AND piece.event_id = $1 AND index = $2 RETURNING index`,
    [eventId, index],
  );
