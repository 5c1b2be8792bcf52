// Columns: nobody, the owner, a colleague, the superior, another superior, the admin, and another
// organisation's admin. "yes" and "no" say whether a list that answers 200 has the owner's record.
export const everyone = (status) => Array(7).fill(status).join(' ');
export const signedIn = (status) => `401 ${Array(6).fill(status).join(' ')}`;
export const admins = (own, other) => `401 403 403 403 403 ${own} ${other}`;
export const members = '401 yes yes yes yes yes no';
export const readers = '401 200 404 200 404 200 404';

export const ownerQuery = (path) => (w) => `${path}?userId=${w.owner.id}`;
export const ownerPath = (rest) => (w) => `/admin/users/${w.owner.id}${rest}`;
