import { fill, shown } from '../support';
import { choosePerson } from '../support/choose-person';
import { addShift } from '../support/guard-duty';
import { confirms, counts, holds, openAs, submits } from './steps';

const userPath = (org) => `/admin/users/${org.employee.id}`;
const oneTimeCode = (page) => shown(page, /^\w{4}-\w{4}-\w{4}$/);

/** A form that only needs its fields filled in. */
const adminForm = ({ path, fields, submit, saved, stored, shows }) => ({
  saved,
  shows,
  send: submits(submit),
  async open({ page, org }) {
    await openAs(page, org.admin, path(org));
    await fill(page, fields(org));
    return stored(org);
  },
});

const hasGone = (count) => async () => 1 - (await count());

export const adminWrites = {
  Invite: adminForm({
    path: () => 'admin/invite',
    fields: (org) => ({
      'Full name': 'Nia Quill',
      'E-mail': `nia@${org.domain}`,
      'Employee number': 'N1',
    }),
    submit: 'Invite',
    saved: /^Nia Quill was invited/,
    shows: oneTimeCode,
    stored: (org) => counts(org.admin, '/admin/users?q=Quill'),
  }),
  'Edit a user': adminForm({
    path: (org) => `admin/users/${org.employee.id}/edit`,
    fields: () => ({ Position: 'Porter' }),
    submit: 'Save changes',
    saved: 'User saved',
    stored: (org) => holds(org.admin, userPath(org), ({ position }) => position === 'Porter'),
  }),
  Deactivate: adminForm({
    path: (org) => `admin/users/${org.employee.id}/deactivate`,
    fields: () => ({}),
    submit: 'Yes, deactivate',
    saved: 'User deactivated',
    stored: (org) => holds(org.admin, userPath(org), ({ active }) => !active),
  }),
  Reactivate: {
    saved: 'User reactivated',
    send: submits('Reactivate'),
    async open({ page, org }) {
      await org.admin.api.patch(userPath(org), { active: false });
      await openAs(page, org.admin, `admin/users/${org.employee.id}`);
      return holds(org.admin, userPath(org), ({ active }) => active);
    },
  },
  'Issue a code': {
    saved: /^A code for Emil Novak was issued/,
    shows: oneTimeCode,
    send: confirms('Issue a new code', 'Yes, issue it'),
    async open({ page, org, database }) {
      await openAs(page, org.admin, `admin/users/${org.employee.id}`);
      const codes = 'select count("codeHash") from users where id = ?';
      return async () => database.prepare(codes).pluck().get(org.employee.id);
    },
  },
  'Move all reports': {
    saved: 'Reports moved',
    send: submits('Move reports'),
    async open({ page, org }) {
      await openAs(page, org.admin, `admin/users/${org.superior.id}/move-reports`);
      await choosePerson(page, 'New superior', org.admin.fullName);
      return holds(org.admin, userPath(org), ({ superiorId }) => superiorId === org.admin.id);
    },
  },
  'Set an allowance': adminForm({
    path: (org) => `admin/users/${org.employee.id}/allowances/${org.year}`,
    fields: (org) => ({ [`Entitled days in ${org.year}`]: '16.8' }),
    submit: 'Save allowance',
    saved: 'Allowance saved',
    stored: (org) => async () => {
      const { changes } = await org.employee.api.get('/balance/statement');
      return changes.filter(({ field, to }) => field === 'entitledDays' && to === 16.8).length;
    },
  }),
  'Set a carry limit': adminForm({
    path: (org) => `admin/carry-limits/${org.year + 1}`,
    fields: () => ({ 'Days that may be carried': '5' }),
    submit: 'Save limit',
    saved: 'Carry limit saved',
    stored: (org) => async () =>
      (await org.admin.api.get(`/admin/carry-limits/${org.year + 1}`)).changes.length,
  }),
  'Add a leave type': adminForm({
    path: () => 'admin/new-leave-type',
    fields: () => ({ Name: 'Study' }),
    submit: 'Save leave type',
    saved: 'Leave type saved',
    stored: (org) => counts(org.admin, '/admin/leave-types', ({ name }) => name === 'Study'),
  }),
  'Edit a leave type': adminForm({
    path: (org) => `admin/leave-types/${org.leaveTypes.unpaid.id}`,
    fields: () => ({ Name: 'Study' }),
    submit: 'Save leave type',
    saved: 'Leave type saved',
    stored: (org) => counts(org.admin, '/admin/leave-types', ({ name }) => name === 'Study'),
  }),
  'Add a holiday': adminForm({
    path: () => 'admin/new-holiday',
    fields: (org) => ({ Name: 'Feast', Date: org.week().startDate }),
    submit: 'Add holiday',
    saved: 'Holiday added',
    stored: (org) => counts(org.admin, '/holidays'),
  }),
  'Delete a holiday': {
    saved: 'Holiday deleted',
    send: confirms(/^Delete Feast/, 'Yes, delete it'),
    async open({ page, org }) {
      await org.admin.api.post('/admin/holidays', { name: 'Feast', date: org.week().startDate });
      await openAs(page, org.admin, 'admin/holidays');
      return hasGone(counts(org.admin, '/holidays'));
    },
  },
  'Add a shift': {
    saved: 'Shift added',
    send: submits('Add shift'),
    async open({ page, org }) {
      await openAs(page, org.admin, 'admin/new-shift');
      await choosePerson(page, 'Guard', org.employee.fullName);
      await fill(page, {
        Post: 'Main gate',
        'Start date': org.week().startDate,
        'Start time': '06:00',
        'End time': '14:00',
      });
      return counts(org.admin, '/admin/guard-shifts');
    },
  },
  'Delete a shift': {
    saved: 'Shift deleted',
    send: confirms(/^Delete Emil Novak/, 'Yes, delete it'),
    async open({ page, org }) {
      await addShift(org, org.employee, org.week().startDate, 'Main gate');
      await openAs(page, org.admin, 'admin/shifts');
      return hasGone(counts(org.admin, '/admin/guard-shifts'));
    },
  },
  'Change the organisation': adminForm({
    path: () => 'admin/organisation',
    fields: () => ({ 'Organisation name': 'North Quay' }),
    submit: 'Save changes',
    saved: 'Organisation saved',
    stored: (org) => holds(org.admin, '/org', ({ name }) => name === 'North Quay'),
  }),
};
