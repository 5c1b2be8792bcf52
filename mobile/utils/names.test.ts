import { initialsOf } from './names';

test.each([
  ['Ana Maria Lima', 'AL'],
  ['wulandari', 'W'],
  ["Nia O'Dara-Quill", 'NO'],
  ['Élodie (Lo)', 'ÉL'],
  ['ʻIolana Kealoha', 'IK'],
  ['Ольга Петрова', 'ОП'],
  ['山田 太郎', '山'],
  ['𠮷田 花子', '𠮷'],
  ['김 민준', '김'],
  ['ليلى حداد', 'ل'],
  ['Mei Lin 林美', 'ML'],
  ['किरण शाह', 'किशा'],
  ['🌸 Ana Lima', 'AL'],
  ['1️⃣Ana', 'A'],
  ['👩🏽‍🚒 🚒', '👩🏽‍🚒'],
])('the initials of %s are %s', (name, initials) => {
  expect(initialsOf(name)).toBe(initials);
});
