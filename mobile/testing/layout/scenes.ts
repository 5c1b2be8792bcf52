import { act, fireEvent, screen } from '@testing-library/react-native';

import { useOwnPhoto } from '@/hooks/profile/own-photo';

import { coldStart, installSession, PIN, press } from '../app-driver';
import { device } from '../device';
import { annualLeave } from '../fixtures';
import { pictures } from '../pictures';
import { standIn } from '../stand-in';
import * as busy from './busy-organisation';

const report = { id: busy.report.id };
const newPicture = () => pictures.picked().assets[0].uri;
const reportName = /Alexandra/;

async function lockedStart() {
  await installSession();
  await coldStart();
}

// By label: finding each key by its role would take most of this step's time.
async function unlock() {
  await lockedStart();
  await screen.findByText('Enter your PIN');
  for (const digit of PIN) await act(async () => fireEvent.press(screen.getByLabelText(digit)));
}

export async function unlockedStart() {
  await unlock();
  await screen.findByText(/days remaining/);
}

/**
 * What to lay out, under the name of its route. The app is unlocked and taken to that route with
 * `params`, unless `open` gets there in its own way. `before` prepares data, `then` acts on the
 * screen, and `shows` is a text that proves that the screen has loaded.
 */
export const scenes = {
  SignIn: [
    { open: coldStart, shows: 'Sign in' },
    { name: 'the lock', open: lockedStart, shows: 'Enter your PIN' },
    {
      name: 'after a crash',
      before() {
        // React logs what a boundary catches.
        jest.spyOn(console, 'error').mockImplementationOnce(() => {});
        standIn.data.me.fullName = { notText: true };
      },
      open: lockedStart,
      shows: 'Try again',
    },
  ],
  CreateOrganisation: [
    {
      async open() {
        await installSession();
        device.keychain.delete('session');
        await coldStart();
        await press('Create organisation');
      },
      shows: 'Set-up code',
    },
  ],
  ChoosePassword: [
    {
      before: () => (standIn.data.me.needsPassword = true),
      open: unlock,
      shows: /Choose a password/,
    },
  ],

  Home: [
    { shows: /days remaining/ },
    { name: 'offline', then: () => act(async () => device.setConnected(false)), shows: /^As of/ },
  ],
  History: [
    { shows: 'Annual leave' },
    {
      name: 'empty',
      before: () => (standIn.data.leaveRequests = []),
      shows: 'No leave requests yet',
    },
    { name: 'choosing a year', then: () => press(/^Year/), shows: '2028' },
  ],
  NewLeave: [{ then: () => press('Submit request'), shows: /Reason.* required/ }],
  Request: [
    { params: { id: busy.pending.id }, then: () => press('Cancel request'), shows: /Yes, cancel/ },
    { name: "a report's", params: { id: busy.ofReport.id }, shows: 'Give days back' },
  ],
  GiveBack: [{ params: { id: busy.ofReport.id }, shows: /^Note/ }],
  Balance: [{ shows: 'Available' }],
  YearHolidays: [{ shows: 'Early May bank holiday' }],
  Person: [{ params: report, shows: 'Annual leave' }],
  RecordLeave: [{ params: report, shows: /^Reason/ }],

  Guard: [
    { params: { tab: 'shifts' }, shows: /Main gate/ },
    { name: 'sent', params: { tab: 'sent' }, shows: 'Awaiting colleague' },
    { name: 'received', params: { tab: 'received' }, shows: 'Accept' },
  ],
  NewExchange: [{ shows: /^Note/ }],

  Approvals: [
    { shows: reportName },
    { name: 'the calendar', params: { view: 'calendar' }, shows: reportName },
    { name: 'people', params: { view: 'people' }, shows: reportName },
  ],
  Overlaps: [{ params: { id: busy.leaveToDecide.id, status: 'Approved' }, shows: /Imani/ }],
  OrganisationCalendar: [{ shows: reportName }],
  Approval: [
    { params: { id: busy.leaveToDecide.id }, shows: 'Approve' },
    { name: 'an exchange', params: { id: busy.exchangeToDecide.id }, shows: 'Approve' },
  ],

  Profile: [{ shows: 'Change PIN' }],
  EditProfile: [
    { shows: 'Save changes' },
    { name: 'choosing a country', then: () => press(/^Country/), shows: 'Afghanistan' },
    {
      name: 'a photo that failed',
      before: () =>
        useOwnPhoto.setState({
          upload: {
            uri: newPicture(),
            controller: new AbortController(),
            failure: 'The server cannot be reached',
          },
        }),
      shows: 'Retry',
    },
  ],
  NewPhoto: [
    {
      before: () => useOwnPhoto.setState({ picked: newPicture() }),
      shows: 'Use photo',
    },
  ],
  ChangePin: [{ shows: 'Current PIN' }],
  ChangePassword: [{ shows: 'New password' }],

  Admin: [{ shows: 'Leave types' }],
  Users: [{ shows: reportName }],
  Invite: [{ shows: 'Employee number' }],
  User: [
    { params: report, shows: reportName },
    {
      name: 'a new code',
      params: report,
      then: () => press('Issue a new code').then(() => press(/^Yes/)),
      shows: 'Copy',
    },
  ],
  EditUser: [{ params: report, shows: 'Employee number' }],
  Deactivate: [{ params: report, shows: /12/ }],
  MoveReports: [
    { params: report, shows: 'Active reports' },
    {
      name: 'choosing a person',
      params: report,
      then: () => press(/^New superior/),
      shows: /Imani/,
    },
  ],
  CarryLimit: [{ params: { year: 2027 }, shows: reportName }],
  Allowances: [{ shows: reportName }],
  Allowance: [{ params: { ...report, year: 2027 }, shows: /^Carried days/ }],
  LeaveTypes: [{ shows: 'Sick leave' }],
  NewLeaveType: [{ shows: 'Name' }],
  EditLeaveType: [{ params: { id: annualLeave.id }, shows: 'Name' }],
  Shifts: [{ shows: reportName }],
  NewShift: [{ shows: 'Post' }],
  Holidays: [{ shows: 'Early May bank holiday' }],
  NewHoliday: [{ shows: 'Name' }],
  Organisation: [{ shows: 'Time zone' }],
};
