// Loaded into a server that a script starts: it stops when the script hangs up, or dies.
// A forwarded signal would not do. Ctrl-C reaches both, and a second signal cuts calls short.
import closeWithGrace from 'close-with-grace';

process.once('disconnect', () => {
  // A signal that came with the hang-up is handled first.
  setImmediate(() => closeWithGrace.closing || process.kill(process.pid));
});
process.channel.unref();
