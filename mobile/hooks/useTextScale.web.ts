import { create } from 'zustand';

const DEFAULT_REM = 16;

/** The browser's text size: 1 by default, 2 at 200%. */
export const useTextScale = create<number>(() => 1);

// A browser has no event for a change of text size, but a box of one rem follows it.
const ruler = document.body.appendChild(document.createElement('div'));
Object.assign(ruler.style, { position: 'absolute', width: '1rem' });
new ResizeObserver(() => useTextScale.setState(ruler.offsetWidth / DEFAULT_REM)).observe(ruler);
