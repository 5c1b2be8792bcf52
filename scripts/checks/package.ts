import assert from 'node:assert/strict';
import {
  existsSync,
  mkdirSync,
  mkdtempSync,
  readFileSync,
  realpathSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join, relative } from 'node:path';
import { pathToFileURL } from 'node:url';

import { yearOf } from '@employee-leave/core/calendar-date';
import type { Balance } from '@employee-leave/core/schemas/leave';

import packageJson from '../../package.json' with { type: 'json' };
import { comingWeek } from '../lib/dates';
import { Failure } from '../lib/failure';
import { filesIn, remove } from '../lib/files';
import { createOrganisation, decide } from '../lib/organisation';
import { root, webDir } from '../lib/paths';
import { runNode } from '../lib/processes';
import { startServer, type RunningServer } from '../lib/server';

const { name, version, bin } = packageJson;
const buildTools = /node_modules\/(@?expo|react|metro|@?esbuild|typescript|tsx|@babel|tailwind)/;

function npm(cwd: string, ...args: string[]) {
  const cli = process.env.npm_execpath;
  if (!cli) throw new Failure('Run this through npm: npm test -- package');
  // Where SQLite has to be compiled, optimising it takes most of the time and proves nothing.
  const env = { ...process.env, JOBS: 'max', CFLAGS: '-O0', CXXFLAGS: '-O0' };
  return runNode([cli, ...args, '--loglevel=error', '--no-audit', '--no-fund'], { cwd, env });
}

async function checkLeaveIsApproved(server: RunningServer) {
  const org = await createOrganisation(
    server,
    { name: 'Harbour Security', timeZone: 'Europe/London', country: 'GB' },
    { fullName: 'Amara Okafor', email: 'amara@example.org' },
  );
  const employee = await org.enrol({
    fullName: 'Emil Novak',
    email: 'emil@example.org',
    employeeNo: 'E-101',
    department: 'Security',
    position: 'Guard',
    role: 'employee',
    superiorId: org.admin.id,
    entitledDays: 12,
  });
  const week = comingWeek(org.today);
  await decide(org.admin, await org.requestLeave(employee, week.days(0, 4)), true);
  const { remaining, reserved } = await employee.api.get<Balance>(
    `/balance?year=${yearOf(week.startDate)}`,
  );
  assert.deepEqual({ remaining, reserved }, { remaining: 7, reserved: 0 });
}

async function checkWebAppIsServed({ url }: RunningServer) {
  const page = await (await fetch(url)).text();
  const bundle = /<script src="([^"]+)"/.exec(page)?.[1];
  assert.ok(bundle, 'The page names no script');
  const response = await fetch(new URL(bundle, url));
  assert.match(response.headers.get('content-type') ?? '', /javascript/);
  assert.match(await response.text(), /Employee Leave/);
}

async function checkInstall(project: string, source: string) {
  mkdirSync(project);
  writeFileSync(join(project, 'package.json'), '{}');
  await npm(project, 'install', source);
  assert.doesNotMatch(readFileSync(join(project, 'package-lock.json'), 'utf8'), buildTools);

  await npm(project, 'exec', '--no', `--call=${name} --version`, '--offline');
  const cli = join(project, 'node_modules', name, bin['employee-leave']);
  const server = await startServer(join(project, 'data'), { cli });
  await checkWebAppIsServed(server);
  await checkLeaveIsApproved(server);
  await server.stop();
}

/** Installs the tarball, then the last commit by its git address, outside the checkout. */
export async function checkPackage(): Promise<void> {
  const folder = realpathSync(mkdtempSync(join(tmpdir(), 'employee-leave-package-')));
  process.once('exit', () => remove(folder));

  await npm(root, 'pack', `--pack-destination=${folder}`);
  await checkInstall(join(folder, 'tarball'), join(folder, `${name}-${version}.tgz`));
  const installed = join(folder, 'tarball', 'node_modules', name);
  const lost = filesIn(webDir).filter((file) => !existsSync(join(installed, relative(root, file))));
  assert.deepEqual(lost, [], 'The tarball lacks part of the web build');

  await checkInstall(join(folder, 'git'), `git+${pathToFileURL(join(root, '.'))}`);
}
