const HOME = '/app';

// An installed app that a link opens has no history, so Back would close it instead of going Home.
const openedByLink = history.length === 1 && location.pathname.replace(/\/$/, '') !== HOME;

if (openedByLink && matchMedia('(display-mode: standalone)').matches) {
  const address = location.href;
  history.replaceState(null, '', HOME);
  history.pushState(null, '', address);
}

export {};
