// Every npm script starts here. It is plain JavaScript because nothing may be installed yet.
import { spawnSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

function packagesIn(lockfile) {
  return existsSync(lockfile) ? JSON.parse(readFileSync(lockfile, 'utf8')).packages : {};
}

// npm writes its own list into node_modules once an install has succeeded.
function matchesLockfile() {
  const installed = packagesIn('node_modules/.package-lock.json');
  return Object.entries(packagesIn('package-lock.json')).every(
    ([path, wanted]) =>
      !path.includes('node_modules/') ||
      wanted.optional ||
      (existsSync(path) && installed[path]?.version === wanted.version),
  );
}

// The driver is compiled for one version of Node, and not at all under --ignore-scripts.
function sqliteLoads() {
  try {
    createRequire(import.meta.url)('better-sqlite3')(':memory:').close();
    return true;
  } catch {
    return false;
  }
}

function npm(command) {
  const { status } = spawnSync(`npm ${command}`, {
    shell: true,
    stdio: ['ignore', process.stderr, process.stderr],
    env: { JOBS: 'max', ...process.env, EMPLOYEE_LEAVE_INSTALLING: '1' },
  });
  if (status !== 0) process.exit(status ?? 1);
}

// The install below comes back here as `prepare`; the command that asked for it does the building.
if (!process.env.EMPLOYEE_LEAVE_INSTALLING) {
  if (!matchesLockfile()) npm('install --include=dev --no-save --no-audit --no-fund');
  if (!sqliteLoads()) npm('rebuild better-sqlite3');

  (await import('tsx/esm/api')).register();
  await (await import('./main.ts')).main(process.argv.slice(2));
}
