import { Failure } from './lib/failure';
import { passOnStopSignals } from './lib/processes';

type Command = (args: string[]) => Promise<void>;

// Loaded on demand, so that a command pays only for its own tools.
const commands: Record<string, () => Promise<Command>> = {
  bench: async () => (await import('./commands/bench')).bench,
  build: async () => (await import('./commands/build')).build,
  demo: async () => (await import('./commands/demo')).demo,
  dev: async () => (await import('./commands/dev')).dev,
  icons: async () => (await import('./commands/icons')).icons,
  phone: async () => (await import('./commands/phone')).phone,
  start: async () => (await import('./commands/start')).start,
  test: async () => (await import('./commands/test')).test,
};

export async function main([name = '', ...args]: string[]): Promise<void> {
  passOnStopSignals();
  try {
    const command = await commands[name]?.();
    if (!command) throw new Failure(`Choose a command: ${Object.keys(commands).join(', ')}`);
    await command(args);
  } catch (error) {
    console.error(error instanceof Failure ? `\n${error.message}` : error);
    process.exit(1);
  }
}
