const INTERVAL_MS = 1000;

/** Names a step on stderr, and gives a function that says each second how far it has come. */
export function startStep(name: string): (done: number, total: number) => void {
  console.error(name);
  let shownAt = performance.now();
  return (done, total) => {
    if (performance.now() - shownAt < INTERVAL_MS) return;
    shownAt = performance.now();
    console.error(`  ${Math.floor((100 * done) / total)}%`);
  };
}
