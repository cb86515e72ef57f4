export const ADMIN_LOGIN = { email: 'director@example.org', password: 'lanterne-demo' };
