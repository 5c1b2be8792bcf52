import { choose, decide, fill, openTab } from '../support';
import { choosePerson } from '../support/choose-person';
import { addShiftPair } from '../support/guard-duty';
import { confirms, counts, openAs, submits } from './steps';

function leaveFields(org) {
  const { startDate, endDate } = org.week();
  return { 'Start date': startDate, 'End date': endDate, Reason: 'Family visit' };
}

function pendingRequest(org) {
  const { startDate, endDate } = org.week();
  return org.requestLeave(org.employee, { startDate, endDate });
}

const ownRequests = (org, isCounted?) => counts(org.employee, '/leave-requests', isCounted);

const deciding = (label, answer, status) => ({
  saved: `Request ${status.toLowerCase()}`,
  send: confirms(label, answer),
  async open({ page, org }) {
    await openAs(page, org.superior, `approvals/${(await pendingRequest(org)).id}`);
    await fill(page, { 'Note (required to reject)': 'As agreed' });
    return ownRequests(org, (request) => request.status === status);
  },
});

const movingExchange = (box, label, answer, saved, status) => ({
  saved,
  send: confirms(label, answer),
  async open({ page, org }) {
    const colleague = await org.addPerson();
    await (await addShiftPair(org, org.employee, colleague)).ask();
    await openAs(page, box === 'Sent' ? org.employee : colleague, 'guard');
    await openTab(page, box);
    return counts(org.employee, '/guard-exchanges', (exchange) => exchange.status === status);
  },
});

export const staffWrites = {
  'Submit leave': {
    saved: 'Request submitted',
    send: submits('Submit request'),
    async open({ page, org }) {
      await openAs(page, org.employee, 'new-leave');
      await fill(page, leaveFields(org));
      return ownRequests(org);
    },
  },
  'Record leave': {
    saved: 'Leave recorded',
    send: submits('Record leave'),
    async open({ page, org }) {
      await openAs(page, org.superior, `person/${org.employee.id}/record-leave`);
      await fill(page, leaveFields(org));
      return ownRequests(org);
    },
  },
  'Cancel a request': {
    saved: 'Request cancelled',
    send: confirms('Cancel request', 'Yes, cancel it'),
    async open({ page, org }) {
      await openAs(page, org.employee, `requests/${(await pendingRequest(org)).id}`);
      return ownRequests(org, ({ status }) => status === 'Cancelled');
    },
  },
  Approve: deciding('Approve', 'Yes, approve', 'Approved'),
  Reject: deciding('Reject', 'Yes, reject', 'Rejected'),
  'Give days back': {
    saved: 'Days given back',
    send: submits('Give days back'),
    async open({ page, org }) {
      const request = await pendingRequest(org);
      await decide(org.superior, request, true);
      await openAs(page, org.superior, `requests/${request.id}/give-back`);
      await fill(page, { Note: 'Ill' });
      return ownRequests(org, ({ givenBack }) => givenBack);
    },
  },
  'Request an exchange': {
    saved: 'Exchange requested',
    send: submits('Request exchange'),
    async open({ page, org }) {
      const colleague = await org.addPerson({ fullName: 'Yara Haddad' });
      await addShiftPair(org, org.employee, colleague);
      await openAs(page, org.employee, 'new-exchange');
      await choose(page, 'Your shift', 'Main gate');
      await choosePerson(page, 'Colleague', colleague.fullName);
      await choose(page, 'Their shift', 'North quay');
      return counts(org.employee, '/guard-exchanges');
    },
  },
  'Accept an exchange': movingExchange(
    'Received',
    'Accept',
    'Yes, accept',
    'Exchange accepted',
    'AwaitingApproval',
  ),
  'Decline an exchange': movingExchange(
    'Received',
    'Decline',
    'Yes, decline',
    'Exchange declined',
    'ColleagueDeclined',
  ),
  'Cancel an exchange': movingExchange(
    'Sent',
    'Cancel exchange',
    'Yes, cancel it',
    'Exchange cancelled',
    'Cancelled',
  ),
};
