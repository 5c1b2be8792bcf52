// The web build talks to its own origin, so there is nothing to choose.
export { Fragment as ServerChoice } from 'react';
