import { queryRow } from '../db/query.js';

export const findAdmin = (db, id) => queryRow(db, 'SELECT * FROM admins WHERE id = $1', [id]);

export const findAdminByEmail = (db, email) =>
  queryRow(db, 'SELECT * FROM admins WHERE email = $1', [email.toLowerCase()]);

export const upsertAdmin = (db, email, passwordHash) =>
  queryRow(
    db,
    `INSERT INTO admins (email, password_hash) VALUES ($1, $2)
     ON CONFLICT (email) DO UPDATE SET password_hash = $2 RETURNING id, email`,
    [email.toLowerCase(), passwordHash],
  );
